import * as api from '@mba/domain/api/admin-bank';
import { type Feature, route } from '../../core/feature';
import { readTest } from '../tests/test-rows';
import { questionsById } from './question-rows';
import { addQuestion, editQuestion, readQuestion, setArchived } from './questions';
import { searchQuestions, searchSets } from './search';
import { addSet, editSet, readSet, setAllArchived } from './sets';
import { addTopic, adminTopics, changeTopic } from './topics';

export const bank: Feature = {
  routes: [
    route(api.listAdminTopics, async ({ db }) => ({ items: await adminTopics(db) })),
    route(api.createTopic, (core, { body }) => addTopic(core, body)),
    route(api.updateTopic, (core, { params, body }) => changeTopic(core, params.id, body)),

    route(api.listQuestions, (core, { query }) => searchQuestions(core, query)),
    route(api.listTestQuestions, async ({ db }, { params }) => ({
      items: await questionsById(db, (await readTest(db, params.id)).questionIds),
    })),
    route(api.createQuestion, (core, { body }) => addQuestion(core, body)),
    route(api.getQuestion, (core, { params }) => readQuestion(core, params.id)),
    route(api.updateQuestion, (core, { params, body }) => editQuestion(core, params.id, body)),
    route(api.archiveQuestion, (core, { params }) => setArchived(core, params.id, true)),
    route(api.restoreQuestion, (core, { params }) => setArchived(core, params.id, false)),

    route(api.listSets, (core, { query }) => searchSets(core, query)),
    route(api.createSet, (core, { body }) => addSet(core, body)),
    route(api.getSet, (core, { params }) => readSet(core, params.id)),
    route(api.updateSet, (core, { params, body }) => editSet(core, params.id, body)),
    route(api.archiveSet, (core, { params }) => setAllArchived(core, params.id, true)),
    route(api.restoreSet, (core, { params }) => setAllArchived(core, params.id, false)),
  ],
};
