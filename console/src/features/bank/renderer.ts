// KaTeX and its fonts make this most of the console's weight, so it is reached only by import().
export { mountQuestionPage } from '@mba/domain/question-page/mount';
export { renderProblems } from '@mba/domain/render/render';
