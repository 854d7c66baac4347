import type {
  Choice,
  PageQuestion,
  QuestionPageEvent,
  QuestionPageView,
} from '@mba/domain/question-page/view';
import { useLayoutEffect, useReducer, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useScheme } from '@/src/lib/theme';
import { SERVER_URL } from '@/src/platform/server-url';
import { useTextSize } from './text-size';

const MAX_TEXT_SCALE = 2.5;

export interface QuestionViewProps extends Omit<QuestionPageView, 'theme' | 'textScale'> {
  /**
   * Set `chosenIndex` in this call, or the page takes back the choice that it painted.
   * On a phone a choice can arrive just after the question has turned, so go by its `questionId`.
   */
  onChoose?: (choice: Choice) => void;
}

type ImageUrl = PageQuestion['imageUrl'];

const mapImages = (question: PageQuestion, map: (url: ImageUrl) => ImageUrl): PageQuestion => ({
  id: question.id,
  set: question.set && { ...question.set, imageUrl: map(question.set.imageUrl) },
  stem: question.stem,
  imageUrl: map(question.imageUrl),
  options: question.options,
});

/** The WebView's document has no address of its own for the server's paths to resolve against. */
const absolute = (url: ImageUrl) => (url?.startsWith('/') ? SERVER_URL + url : url);

/** Keeps a question page in step with the props. `show` must keep its identity between renders. */
export function useQuestionPage({ onChoose, ...props }: QuestionViewProps, show: (viewJson: string) => void) {
  const theme = useScheme();
  const { fontScale } = useWindowDimensions();
  const { size } = useTextSize();
  const [ready, setReady] = useState(false);
  // After any event the view is sent again: a reloaded page is empty, and a tap may have been refused.
  const [eventCount, countEvent] = useReducer((count: number) => count + 1, 0);

  const view: QuestionPageView = {
    ...props,
    disabled: props.disabled || !onChoose,
    question: mapImages(props.question, absolute),
    // Only their text is prepared, and stored images are large.
    upcoming: props.upcoming?.map((question) => mapImages(question, () => null)),
    theme,
    textScale: Math.min(fontScale * size, MAX_TEXT_SCALE),
  };
  const viewJson = JSON.stringify(view);

  useLayoutEffect(() => {
    if (ready) show(viewJson);
  }, [ready, show, viewJson, eventCount]);

  function onEvent(event: QuestionPageEvent) {
    if (event.type === 'ready') setReady(true);
    else onChoose?.({ questionId: event.questionId, index: event.index });
    countEvent();
  }

  return { ready, onEvent, onLost: () => setReady(false) };
}
