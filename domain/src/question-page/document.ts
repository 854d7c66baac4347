export { QUESTION_DOCUMENT } from './document.generated.js';
