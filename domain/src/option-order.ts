const wording = (option: string) => option.trim().replace(/\s+/g, ' ');

/** An option's text now stands at another letter. Answers are stored by letter, so that changes what they mean. */
export function movesAnOption(before: readonly string[], after: readonly string[]): boolean {
  const old = before.map(wording);
  return after.map(wording).some((text, index) => text !== old[index] && old.includes(text));
}
