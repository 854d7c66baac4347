/** An answer is a letter, a number or the option's text. Where one cell could be two of these, the rest of the file decides. */
import { OPTION_LETTERS } from '@mba/domain/exams';
import { Fault, quoted } from './table';

const NAMED = String.raw`(?:(?:option|choice|opt|ans|answer)[\s.:_-]*)`;
const LETTER = new RegExp(String.raw`^${NAMED}?[([]?\s*([a-h])\s*[)\].]?$`, 'i');
const LETTER_AND_TEXT = /^\(?([a-d])\s*[).:–-]\s*(.+)$/is;
const NUMBER = new RegExp(String.raw`^${NAMED}?[([]?\s*([0-4])(?:[.,]0+)?\s*[)\].]?$`, 'i');

/** Every way in which one cell can be read. */
export interface Readings {
  written: string;
  letter?: number;
  number?: number;
  text?: number;
}

const placeOfLetter = (letter: string) => letter.toUpperCase().charCodeAt(0) - 'A'.charCodeAt(0);

function placeOfText(written: string, options: string[]): number | undefined {
  for (const fold of [(text: string) => text, (text: string) => text.toLowerCase()]) {
    const places = options.flatMap((option, place) => (fold(option.trim()) === fold(written) ? place : []));
    if (places.length === 1) return places[0];
  }
  return undefined;
}

export function readingsOf(cell: string, options: string[]): Readings {
  const written = cell.trim();
  const tidy = written.replace(/\s+/g, ' ');
  const [, letter] = LETTER.exec(tidy) ?? [];
  const [, digit] = NUMBER.exec(tidy) ?? [];
  const [, label, labelled = ''] = LETTER_AND_TEXT.exec(tidy) ?? [];
  const agreed = label && placeOfText(labelled, options) === placeOfLetter(label) ? label : undefined;
  return {
    written,
    letter: letter ? placeOfLetter(letter) : undefined,
    number: digit ? Number(digit) : undefined,
    text: placeOfText(written, options) ?? (agreed ? placeOfLetter(agreed) : undefined),
  };
}

/** What the cells that can be read in only one way show of the file's habit. */
export interface AnswerStyle {
  letters: number;
  numbers: number;
  texts: number;
  /** The number of the first option; undefined where the file does not show it. */
  from?: 0 | 1;
  hasZeroAndFour: boolean;
}

export function styleOf(all: Readings[], byHeader?: 0 | 1, byAdmin?: 0 | 1): AnswerStyle {
  const notText = all.filter(({ text }) => text === undefined);
  const letters = notText.filter(({ letter }) => letter !== undefined).length;
  const texts = all.filter(
    (one) => one.text !== undefined && (one.letter ?? one.number) === undefined,
  ).length;
  const told = byAdmin !== undefined || byHeader === 0;
  const numbers = notText.filter(({ number }) => number !== undefined).length || Number(told && texts === 0);
  const numbered = numbers > 0 && texts === 0 ? all : notText;
  const [zero, four] = [0, 4].map((end) => numbered.some(({ number }) => number === end));
  const byAnswers = zero === four ? undefined : zero ? 0 : 1;
  // With choice0 to choice3 in the header, a 4 is a slip and not a sign of counting from 1.
  const from = byAdmin ?? (byHeader === 0 ? 0 : (byAnswers ?? byHeader));
  return { letters, numbers, texts, from, hasZeroAndFour: Boolean(zero && four) };
}

function keyByNumber({ written }: Readings, number: number, style: AnswerStyle): number | Fault {
  if (style.from === undefined) {
    const why = style.hasZeroAndFour ? 'has both 0 and 4, so it does not show' : 'does not show';
    return new Fault(
      `The answer is ${quoted(written)}, and the file ${why} whether options count from 0 or from 1. Write the answers as letters, A to D.`,
    );
  }
  const place = number - style.from;
  return place in OPTION_LETTERS
    ? place
    : new Fault(
        `The answer is ${quoted(written)}, but options count from ${style.from} to ${style.from + 3}.`,
      );
}

export function keyOf(readings: Readings, style: AnswerStyle): number | Fault {
  const { written, letter, number, text } = readings;
  if (!written) return new Fault('The correct answer is missing.');
  const noSuchOption = () =>
    new Fault(`The answer ${quoted(written)} is neither a letter from A to D nor the text of an option.`);

  let byPlace: number | Fault | undefined;
  if (letter !== undefined && letter in OPTION_LETTERS) byPlace = letter;
  if (number !== undefined) byPlace = keyByNumber(readings, number, style);
  if (byPlace === undefined) return text ?? noSuchOption();
  // Among answers written out, a stray number is more likely a wrong value than a place.
  if (text === undefined)
    return number !== undefined && style.texts > style.numbers ? noSuchOption() : byPlace;

  const placesLikeIt = number === undefined ? style.letters : style.numbers;
  if (byPlace === text || (style.texts > 0 && placesLikeIt === 0)) return text;
  if (style.texts === 0 && placesLikeIt > 0) return byPlace;
  return new Fault(
    `The answer ${quoted(written)} could be an option's place or the text of option ${OPTION_LETTERS[text]}. Name the option that you mean, as in "Option ${OPTION_LETTERS[text]}".`,
  );
}
