import { createElement, useImperativeHandle } from 'react';

/** Keeps its props for a test to read, and runs no page. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript() {}, postMessage() {}, reload() {} }));
  return createElement('WebView', props);
}

export default WebView;
