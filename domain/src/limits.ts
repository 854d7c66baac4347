/** Text is counted in characters as a reader sees them. docs/api.md lists these for users. */
export const LIMITS = {
  displayName: { min: 3, max: 30 },
  title: 120,
  stem: 5_000,
  option: 1_000,
  explanation: 10_000,
  passage: 10_000,
  questionsPerTest: 200,
  testMinutes: 360,
  attemptsPerTest: 100,
  requestBytes: 1024 * 1024,
  codeMinutes: 10,
  codeTries: 5,
  codesPerHour: 10,
  sessionDays: 180,
  sessionsPerUser: 100,
  socketsPerUser: 20,
} as const;
