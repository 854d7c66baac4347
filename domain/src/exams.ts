export const SECTIONS = ['QUANT', 'DILR', 'VERBAL'] as const;
export type Section = (typeof SECTIONS)[number];
export const SECTION_NAMES: Record<Section, string> = { QUANT: 'Quant', DILR: 'DI & LR', VERBAL: 'Verbal' };

/** The exams that have grand tests of their own. */
export const MOCK_EXAMS = ['CAT', 'XAT', 'SNAP'] as const;
export type MockExam = (typeof MOCK_EXAMS)[number];

export const TARGET_EXAMS = [
  'CAT',
  'SNAP',
  'XAT',
  'IIFT',
  'CMAT',
  'MAT',
  'NMAT',
  'IBSAT',
  'IRMA',
  'MICAT',
  'OTHER',
] as const;
export type TargetExam = (typeof TARGET_EXAMS)[number];
export const targetExamName = (exam: TargetExam) => (exam === 'OTHER' ? 'State or university exam' : exam);

export const POOLS = ['PRACTICE', 'TEST', 'LIVE'] as const;
export type Pool = (typeof POOLS)[number];

export const TEST_KINDS = ['LIVE', 'TOPIC', 'GRAND'] as const;
export type TestKind = (typeof TEST_KINDS)[number];
export const poolFor = (kind: TestKind): Pool => (kind === 'LIVE' ? 'LIVE' : 'TEST');

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;
