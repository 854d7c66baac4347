// The JavaScript beside this file is written by domain/scripts/build-question-page.ts.

/** The whole question page as one offline HTML document, for the phone's WebView. */
export const QUESTION_DOCUMENT: string;
