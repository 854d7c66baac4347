import { updateMe } from '@mba/domain/api/account';
import { MOCK_EXAMS, type Section } from '@mba/domain/exams';
import type { App } from '../../server/src/app';
import { signInAs } from '../../server/src/features/account/users';
import { clientOf } from '../../server/src/testing/client';

export const DEMO_EMAIL = 'demo@example.com';
const COHORT_SIZE = 40;

export interface Aspirant {
  call: ReturnType<typeof clientOf>['call'];
  /** From about −2 to 2. */
  ability: Record<Section, number>;
}

export const between = (low: number, high: number) => low + Math.random() * (high - low);
export const happens = (chance: number) => Math.random() < chance;

async function enrol({ core, http }: App, email: string, displayName: string, ability: Aspirant['ability']) {
  const { token } = await signInAs(core, email);
  const { call } = clientOf(() => http, token);
  const targetYear = new Date(core.now()).getUTCFullYear() + 1;
  await call(updateMe, { body: { displayName, targetExams: [...MOCK_EXAMS], targetYear } });
  return { call, ability };
}

/** The demo's own account, who is weakest in DI & LR, and the simulated aspirants around it. */
export async function enrolCohort(app: App): Promise<{ demo: Aspirant; others: Aspirant[] }> {
  const demo = await enrol(app, DEMO_EMAIL, 'Demo aspirant', { QUANT: 1, DILR: -0.3, VERBAL: 1.4 });
  const others = [];
  for (let number = 1; number <= COHORT_SIZE; number++) {
    const overall = between(-1, 1) + between(-0.7, 0.9);
    const nearby = () => overall + between(-0.5, 0.5);
    const ability = { QUANT: nearby(), DILR: nearby(), VERBAL: nearby() };
    others.push(await enrol(app, `simulated-${number}@example.com`, `Simulated aspirant ${number}`, ability));
  }
  return { demo, others };
}

interface Asked {
  section: Section;
  difficulty: number;
  correctIndex: number | null;
}

const chanceOfKnowing = ({ ability }: Aspirant, { section, difficulty }: Asked) =>
  1 / (1 + Math.exp(difficulty - 2 - ability[section]));

/** The key if the aspirant knows it, or else a guess. */
export const answerOf = (aspirant: Aspirant, question: Asked): number =>
  happens(chanceOfKnowing(aspirant, question)) ? (question.correctIndex ?? 0) : Math.floor(between(0, 4));

export const skips = (aspirant: Aspirant, question: Asked): boolean =>
  happens(0.05 + 0.35 * (1 - chanceOfKnowing(aspirant, question)));
