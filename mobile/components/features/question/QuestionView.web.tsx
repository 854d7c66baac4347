import { quickenTaps } from '@mba/domain/question-page/quick-taps';
import type { QuestionPage, QuestionPageView } from '@mba/domain/question-page/view';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { ErrorCard } from '@/components/ui';
import { QuestionSkeleton } from './QuestionSkeleton';
import { type QuestionViewProps, useQuestionPage } from './use-question-page';

export type { QuestionViewProps };

const loadPage = () => import('@mba/domain/question-page/mount');

/** Fetches the page's code and fonts ahead of need. A failure is shown, with Retry, where a question is opened. */
export const preloadQuestionView = (): Promise<void> =>
  loadPage().then(
    ({ installFonts }) => installFonts(),
    () => undefined,
  );

export function QuestionView(props: QuestionViewProps) {
  const parent = useRef<HTMLDivElement>(null);
  const page = useRef<QuestionPage>(undefined);
  const [failed, setFailed] = useState(false);
  const show = useCallback(
    (viewJson: string) => page.current?.show(JSON.parse(viewJson) as QuestionPageView),
    [],
  );
  const { ready, onEvent } = useQuestionPage(props, show);
  const onPageEvent = useEffectEvent(onEvent);

  useEffect(() => quickenTaps(), []);
  useEffect(() => {
    if (failed) return;
    let wanted = true;
    loadPage().then(
      ({ mountQuestionPage }) => {
        if (!wanted || !parent.current) return;
        // As across a phone's bridge, the host hears in a later task, so its work never holds up the page's paint.
        page.current = mountQuestionPage(parent.current, (event) => setTimeout(() => onPageEvent(event)));
      },
      () => setFailed(true),
    );
    return () => {
      wanted = false;
      page.current?.destroy();
      page.current = undefined;
    };
  }, [failed]);

  if (failed) {
    return (
      <View className="flex-1 p-5">
        <ErrorCard
          title="The question could not be shown"
          message="Check your connection and try again."
          onRetry={() => setFailed(false)}
        />
      </View>
    );
  }
  return (
    <View className="flex-1 bg-page">
      <div ref={parent} data-testid="question-page" style={{ position: 'absolute', inset: 0 }} />
      {!ready && <QuestionSkeleton />}
    </View>
  );
}
