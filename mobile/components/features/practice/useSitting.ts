import type { PracticeQuestion, PracticeQuestions } from '@mba/domain/api/practice';
import type { Choice } from '@mba/domain/question-page/view';
import { useState } from 'react';
import { haptics } from '@/src/platform/haptics';
import { recordAnswer, recordBookmark } from '@/src/services/practice-outbox';
import { useStopwatch } from './useStopwatch';

export interface Outcome {
  chosenIndex: number;
  correct: boolean;
  seconds: number;
}

/** The questions that the user began with, each in its latest form: a pass may have opened one. */
function refreshed(begun: PracticeQuestions, latest: PracticeQuestions): PracticeQuestions {
  const byId = new Map(latest.items.map((question) => [question.id, question]));
  const items = begun.items.map((question) => byId.get(question.id) ?? question);
  return { items, sets: [...latest.sets, ...begun.sets] };
}

/** One pass through a list. The list follows `offered` until the user first acts, and then keeps its order. */
export function useSitting(offered: PracticeQuestions, startAt: number) {
  const [begun, setBegun] = useState<{ list: PracticeQuestions; position: number }>();
  const [outcomes, setOutcomes] = useState<Record<string, Outcome>>({});
  const [bookmarks, setBookmarks] = useState<Record<string, boolean>>({});
  const list = begun ? refreshed(begun.list, offered) : offered;
  const position = begun?.position ?? startAt;
  const question: PracticeQuestion | undefined = list.items[position];
  const secondsOn = useStopwatch(question?.id);
  const goTo = (next: number) => setBegun({ list, position: next });

  function choose({ questionId, index }: Choice) {
    const chosen = list.items.find(({ id }) => id === questionId);
    if (!chosen || chosen.locked || outcomes[questionId]) return;
    const outcome = {
      chosenIndex: index,
      correct: index === chosen.correctIndex,
      seconds: secondsOn(questionId),
    };
    goTo(position);
    setOutcomes({ ...outcomes, [questionId]: outcome });
    haptics[outcome.correct ? 'success' : 'error']();
    // The verdict is painted first; the disk and the caches come after.
    setTimeout(() => void recordAnswer(chosen, index, outcome.seconds));
  }

  const bookmarked = question ? (bookmarks[question.id] ?? question.bookmarked) : false;

  function toggleBookmark() {
    if (!question) return;
    goTo(position);
    setBookmarks({ ...bookmarks, [question.id]: !bookmarked });
    recordBookmark(question.id, !bookmarked);
  }

  return { list, position, question, outcomes, bookmarked, goTo, choose, toggleBookmark };
}

export type SittingState = ReturnType<typeof useSitting>;
