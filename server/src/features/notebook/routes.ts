import { answerInNotebook, getNotebook, listDueQuestions } from '@mba/domain/api/practice';
import { type Feature, route } from '../../core/feature';
import { recordRevision } from './answers';
import { dueQuestions, notebookOf } from './reading';

export const notebook: Feature = {
  routes: [
    route(getNotebook, (core, { viewer }) => notebookOf(core, viewer)),
    route(listDueQuestions, (core, { viewer }) => dueQuestions(core, viewer)),
    route(answerInNotebook, (core, { viewer, body }) => recordRevision(core, viewer.id, body)),
  ],
};
