import { parseIndianTime, toIso } from '@mba/domain/india-time';
import { fakeApi } from './fake-api';

export const ATTEMPT_ID = '5b0c7a52-6c1e-4c5e-9d55-0a4f4f3d2a11';

/** Indian time, "2027-03-01T20:00", as the API writes it. */
export const indianIso = (text) => toIso(parseIndianTime(text));
export const setServerTime = (text) => fakeApi.setClockAhead(parseIndianTime(text) - Date.now());

export const aTest = (fields = {}) => ({
  id: 'ratios',
  title: 'Ratios',
  kind: 'TOPIC',
  exam: null,
  topicId: 'ratios',
  questionCount: 10,
  questionIds: Array.from({ length: 10 }, (_, place) => `q${place + 1}`),
  sections: [{ section: 'QUANT', count: 10 }],
  durationMin: 20,
  sectionTimesMin: null,
  opensAt: indianIso('2020-01-01'),
  closesAt: indianIso('2100-01-01'),
  premium: false,
  repeated: false,
  status: 'OPEN',
  locked: false,
  resultBy: null,
  nextOpensAt: null,
  running: null,
  attempts: [],
  ...fields,
});

export const aLiveTest = (fields = {}) =>
  aTest({
    id: 'live',
    title: 'Daily live test, 1 Mar',
    kind: 'LIVE',
    topicId: null,
    status: 'SCHEDULED',
    opensAt: indianIso('2027-03-01T20:00'),
    closesAt: indianIso('2027-03-01T21:00'),
    resultBy: indianIso('2027-03-01T21:35'),
    nextOpensAt: indianIso('2027-03-01T20:00'),
    ...fields,
  });

export const aSummary = (fields = {}) => ({
  id: ATTEMPT_ID,
  number: 1,
  startedAt: indianIso('2027-03-01T20:00'),
  score: 16,
  correct: 6,
  wrong: 2,
  skipped: 2,
  accuracy: 75,
  percentile: 34.95,
  rank: 775,
  takers: 1204,
  pending: false,
  ...fields,
});
