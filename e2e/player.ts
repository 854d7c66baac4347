import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const timer = (page: Page) => page.getByRole('timer').filter({ visible: true }).first();
export const option = (page: Page, index: number) => page.getByRole('radio').nth(index);

/** Questions are numbered from 1, through the whole paper. */
export const expectQuestion = (page: Page, number: number) =>
  expect(page.getByRole('heading', { name: new RegExp(`^Question ${number} of`) })).toBeVisible();

/** Chooses an option, from 0, of the question on screen. */
export async function answer(page: Page, index: number) {
  await option(page, index).click();
  await expect(option(page, index)).toBeChecked();
}

export const nextQuestion = (page: Page) => button(page, 'Next').click();
export const clearResponse = (page: Page) => button(page, 'Clear response').click();
export const markForReview = (page: Page) => button(page, 'Mark for review').click();
export const openPalette = (page: Page) => button(page, 'Question palette').click();

/** Through the palette. `section` names the tab of a question in another section. */
export async function goToQuestion(page: Page, number: number, section?: string) {
  await openPalette(page);
  if (section) await page.getByRole('dialog').getByRole('tab', { name: section }).click();
  await button(page, new RegExp(`^Question ${number},`)).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectQuestion(page, number);
}

/** Answers from question 1 onwards; null skips a question. */
export async function answerInOrder(page: Page, choices: (number | null)[]) {
  for (const [position, choice] of choices.entries()) {
    if (position > 0) await nextQuestion(page);
    await expectQuestion(page, position + 1);
    if (choice !== null) await answer(page, choice);
  }
}

/** Submits and confirms, which leads to Result. */
export async function submitTest(page: Page) {
  await button(page, 'Submit').click();
  await button(page, 'Submit test').click();
  await expect(page).toHaveURL(/\/result$/);
}
