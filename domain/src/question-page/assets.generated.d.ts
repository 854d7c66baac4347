// The JavaScript beside this file is written by domain/scripts/build-question-page.ts.

/** `@font-face` rules for KaTeX and the text face, with the fonts inlined. */
export const FONT_FACES: string;
/** KaTeX's layout rules and the page's own. */
export const STYLES: string;
