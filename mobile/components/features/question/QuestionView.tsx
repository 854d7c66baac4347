import { QUESTION_DOCUMENT } from '@mba/domain/question-page/document';
import type { QuestionPageEvent } from '@mba/domain/question-page/view';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { QuestionSkeleton } from './QuestionSkeleton';
import { type QuestionViewProps, useQuestionPage } from './use-question-page';

export type { QuestionViewProps };

const SOURCE = { html: QUESTION_DOCUMENT };
// An address outside this list would be opened in the browser without our handler being asked.
const EVERY_ORIGIN = ['*'];
const isOwnDocument = ({ url }: { url: string }) => url === 'about:blank';

/** The phone's bundle already holds the page; the web's fetches it. */
export const preloadQuestionView = (): Promise<void> => Promise.resolve();

/** Fills its parent. Keep it mounted between questions: one WebView lives on, and its content is swapped. */
export function QuestionView(props: QuestionViewProps) {
  const webView = useRef<WebView>(null);
  const [restarts, setRestarts] = useState(0);
  const show = useCallback((viewJson: string) => webView.current?.postMessage(viewJson), []);
  const { ready, onEvent, onLost } = useQuestionPage(props, show);

  // The system may end the content process to free memory, and Android cannot reuse such a WebView.
  function restart() {
    onLost();
    setRestarts((count) => count + 1);
  }

  return (
    <View className="flex-1 bg-page">
      <WebView
        key={restarts}
        ref={webView}
        testID="question-page"
        source={SOURCE}
        style={{ backgroundColor: 'transparent' }}
        onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data) as QuestionPageEvent)}
        onContentProcessDidTerminate={restart}
        onRenderProcessGone={restart}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={isOwnDocument}
        allowFileAccess={false}
        allowFileAccessFromFileURLs={false}
        allowUniversalAccessFromFileURLs={false}
        mixedContentMode="never"
        domStorageEnabled={false}
        thirdPartyCookiesEnabled={false}
        allowsLinkPreview={false}
        // The font scale is part of the view, so Android must not apply it a second time.
        textZoom={100}
        setBuiltInZoomControls={false}
        automaticallyAdjustContentInsets={false}
        bounces={false}
        overScrollMode="never"
        nestedScrollEnabled
      />
      {!ready && <QuestionSkeleton />}
    </View>
  );
}
