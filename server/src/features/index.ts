import type { Feature } from '../core/feature';
import { housekeeping } from '../core/housekeeping';
import { about } from './about/routes';
import { account } from './account/routes';
import { apple } from './apple/routes';
import { attempts } from './attempts/routes';
import { bank } from './bank/routes';
import { dailyFour } from './daily-four/routes';
import { deletion } from './deletion/routes';
import { images } from './images/routes';
import { questionImport } from './import/routes';
import { live } from './live/routes';
import { messages } from './messages/routes';
import { purchases } from './purchases/routes';
import { moderation } from './moderation/routes';
import { notebook } from './notebook/routes';
import { practice } from './practice/routes';
import { ranking } from './ranking/routes';
import { rekey } from './rekey/routes';
import { results } from './results/routes';
import { adminTests } from './tests/admin-routes';
import { tests } from './tests/routes';
import { wall } from './wall/routes';
import { tracker } from './tracker/routes';

export const FEATURES: Feature[] = [
  housekeeping,
  account,
  tests,
  adminTests,
  attempts,
  live,
  results,
  practice,
  notebook,
  tracker,
  rekey,
  dailyFour,
  images,
  purchases,
  apple,
  about,
  deletion,
  questionImport,
  wall,
  moderation,
  bank,
  messages,
  ranking,
  // Keep one feature a line.
];
