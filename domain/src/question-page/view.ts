/** What the question page shows and reports. Plain JSON, since it crosses into the phone's WebView. */

import type { Scheme } from '../look';

export interface PageSet {
  id: string;
  passage: string;
  imageUrl?: string | null;
}

export interface PageQuestion {
  id: string;
  set?: PageSet | null;
  stem: string;
  /** A `data:` URL, or the server's. */
  imageUrl?: string | null;
  options: readonly string[];
}

export interface PageReveal {
  /** Null when the question was voided. */
  correctIndex: number | null;
  explanation: string;
  /** The share of takers who chose each option, from 0 to 1. */
  shares?: readonly number[] | null;
  /** Replaces the default "Correct", "Incorrect", "Not answered" or "Question voided". */
  verdict?: string;
  /** Lines under the verdict, such as "Your time 1:20 · average 0:55". */
  facts?: readonly string[];
}

export interface QuestionPageView {
  question: PageQuestion;
  /** A line above the stem, such as "Question 4 of 22". */
  heading?: string;
  chosenIndex: number | null;
  /** Options cannot be chosen. A reveal implies this. */
  disabled?: boolean;
  reveal?: PageReveal | null;
  /** Marks the options right and wrong as soon as one is chosen. The rest shows when the host sends `reveal`. */
  revealOnChoice?: PageReveal;
  theme: Scheme;
  /** 1 is 16-point text. */
  textScale: number;
  /** Questions to typeset while idle: usually the next and the previous. */
  upcoming?: readonly PageQuestion[];
}

export interface Choice {
  questionId: string;
  index: number;
}

export type QuestionPageEvent = { type: 'ready' } | ({ type: 'choose' } & Choice);

export interface QuestionPage {
  show(view: QuestionPageView): void;
  destroy(): void;
}
