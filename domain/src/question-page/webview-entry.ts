/** The script of the phone's document: views come in as messages, and events go out as messages. */
import { mountQuestionPage } from './mount';
import { quickenTaps } from './quick-taps';
import type { QuestionPageView } from './view';

declare const ReactNativeWebView: { postMessage(message: string): void };

// Android may add the bridge only as the document finishes loading.
window.addEventListener('load', () => {
  const page = mountQuestionPage(document.body, (event) =>
    ReactNativeWebView.postMessage(JSON.stringify(event)),
  );
  quickenTaps();
  const receive = ({ data }: MessageEvent<string>) => page.show(JSON.parse(data) as QuestionPageView);
  // iOS dispatches messages on the window and Android on the document; capturing hears both.
  window.addEventListener('message', receive, true);
});
