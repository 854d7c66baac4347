import { SECTION_NAMES } from '@mba/domain/exams';
import { positionOf } from '@mba/domain/sitting';
import { useMemo } from 'react';
import { QuestionView } from '@/components/features/question/QuestionView';
import type { OpenPaper } from '@/src/stores/player-papers';
import { useAttempt } from './use-attempt';

interface CurrentQuestionProps extends OpenPaper {
  attemptId: string;
  onChoose: (position: number, index: number) => void;
}

function pagesOf({ paper, images }: OpenPaper) {
  const withImage = <Item extends { imageUrl: string | null }>(item: Item) => ({
    ...item,
    imageUrl: images[item.imageUrl ?? ''] ?? item.imageUrl,
  });
  const sets = new Map(paper.sets.map((set) => [set.id, withImage(set)]));
  return paper.questions.map((question) => ({ ...withImage(question), set: sets.get(question.setId ?? '') }));
}

export function CurrentQuestion({ attemptId, paper, images, onChoose }: CurrentQuestionProps) {
  const pages = useMemo(() => pagesOf({ paper, images }), [paper, images]);
  const { position, choice } = useAttempt(attemptId, ({ sitting }) => ({
    position: positionOf(sitting),
    choice: sitting.sheet.entries[positionOf(sitting)]?.choice ?? null,
  }));
  const question = pages[position];
  if (!question) return null;
  const section = paper.test.sections.length > 1 ? ` · ${SECTION_NAMES[question.section]}` : '';
  return (
    <QuestionView
      question={question}
      heading={`Question ${position + 1} of ${pages.length}${section}`}
      chosenIndex={choice}
      upcoming={[pages[position + 1], pages[position - 1]].filter((page) => page !== undefined)}
      onChoose={({ questionId, index }) =>
        onChoose(
          pages.findIndex(({ id }) => id === questionId),
          index,
        )
      }
    />
  );
}
