// Decides syllogisms by listing every model. A kind is a combination of groups that one
// thing can belong to, and a model is the set of kinds that exist, held as a bit mask.
import { range } from '../../src/checking';

function parse(sentence: string) {
  const [, word, subject, not, predicate] =
    /^(All|No|Some|Only) (\w+) are (not )?(\w+)\.?$/.exec(sentence) ?? [];
  if (!subject || !predicate) throw new Error(`Cannot read "${sentence}".`);
  return {
    terms: word === 'Only' ? [predicate, subject] : [subject, predicate],
    exists: word === 'Some',
    overlap: word === 'No' || (word === 'Some' && !not),
  };
}

/** What the premises allow, given that every group has a member. */
export function given(premises: string[]) {
  const groups = [...new Set(premises.flatMap((premise) => parse(premise).terms))];
  const kinds = range(0, 2 ** groups.length - 1);
  const kindsIn = (group: string) => {
    if (!groups.includes(group)) throw new Error(`No premise mentions ${group}.`);
    return kinds.reduce((mask, kind) => mask | (((kind >> groups.indexOf(group)) & 1) << kind), 0);
  };
  const holds = (sentence: string) => {
    const { terms, exists, overlap } = parse(sentence);
    const [subject = 0, predicate = 0] = terms.map(kindsIn);
    const witnesses = subject & (overlap ? predicate : ~predicate);
    return (model: number) => ((model & witnesses) !== 0) === exists;
  };
  const rules = [...premises, ...groups.map((group) => `Some ${group} are ${group}`)].map(holds);
  const models = range(0, 2 ** kinds.length - 1).filter((model) => rules.every((rule) => rule(model)));
  if (models.length === 0) throw new Error('The premises contradict one another.');
  return {
    must: (sentence: string) => models.every(holds(sentence)),
    can: (sentence: string) => models.some(holds(sentence)),
  };
}
