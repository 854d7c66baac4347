import {
  answerPractice,
  getSharedQuestion,
  listBookmarks,
  listTopicQuestions,
  listTopics,
  setBookmark,
} from '@mba/domain/api/practice';
import { doneAfter, type Feature, route } from '../../core/feature';
import { recordAnswer } from './answers';
import { addBookmark, bookmarkedQuestions, removeBookmark } from './bookmarks';
import { sharedQuestion } from './shared-question';
import { topicQuestions, topicsFor } from './topics';

export const practice: Feature = {
  routes: [
    route(listTopics, (core, { viewer }) => topicsFor(core, viewer.id)),
    route(listTopicQuestions, (core, { viewer, params, query }) =>
      topicQuestions(core, viewer, params.id, query),
    ),
    route(answerPractice, (core, { viewer, body }) => recordAnswer(core, viewer, body)),
    route(getSharedQuestion, (core, { viewer, params }) => sharedQuestion(core, viewer, params.id)),
    route(listBookmarks, (core, { viewer, query }) => bookmarkedQuestions(core, viewer, query.cursor)),
    route(setBookmark, (core, { viewer, params, body }) =>
      doneAfter((body.bookmarked ? addBookmark : removeBookmark)(core, viewer.id, params.id)),
    ),
  ],
};
