import type { OpenQuestion } from '@mba/domain/api/practice';
import { OPTION_LETTERS } from '@mba/domain/exams';
import { plainText } from '@mba/domain/render/plain-text';

export const DIFFICULTY_NAMES: Record<string, string> = { 1: 'Easy', 2: 'Medium', 3: 'Hard' };

const clipped = (text: string, most: number) => {
  const characters = [...text];
  return characters.length > most ? `${characters.slice(0, most).join('')}…` : text;
};

/** What "Ask on wall" prefills. Only a free practice question's text may be shown to everybody. */
export function wallPostAbout({ id, section, premium, fromTest, stem, options }: OpenQuestion) {
  const link = { questionId: id, sectionTag: section };
  if (premium || fromTest) return link;
  const choices = options.map(
    (option, index) => `${OPTION_LETTERS[index]}. ${clipped(plainText(option, { option: true }), 150)}`,
  );
  return { ...link, text: [clipped(plainText(stem), 800), ...choices, '', ''].join('\n') };
}
