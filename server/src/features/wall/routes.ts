import * as api from '@mba/domain/api/wall';
import { doneAfter, type Feature, route } from '../../core/feature';
import { block, readBlocked, unblock } from './blocking';
import { readFeed } from './feed';
import { readPost } from './post-rows';
import { report, upvote } from './reactions';
import { acceptReply, readReplies, withdrawReply, writeReply } from './replies';
import { revisePost, withdrawPost, writePost } from './writing';

export const wall: Feature = {
  routes: [
    route(api.listPosts, (core, { viewer, query }) => readFeed(core, viewer.id, query.cursor)),
    route(api.createPost, (core, { viewer, body }) => writePost(core, viewer.id, body)),
    route(api.getPost, (core, { viewer, params }) => readPost(core.db, viewer.id, params.id)),
    route(api.editPost, (core, { viewer, params, body }) => revisePost(core, viewer.id, params.id, body)),
    route(api.deletePost, (core, { viewer, params }) => doneAfter(withdrawPost(core, viewer.id, params.id))),
    route(api.reportPost, (core, { viewer, params }) => report(core, viewer.id, params.id)),
    route(api.setUpvote, (core, { viewer, params, body }) =>
      upvote(core, viewer.id, params.id, body.upvoted),
    ),
    route(api.listReplies, (core, { viewer, params }) => readReplies(core, viewer.id, params.id)),
    route(api.createReply, (core, { viewer, params, body }) => writeReply(core, viewer.id, params.id, body)),
    route(api.deleteReply, (core, { viewer, params }) => doneAfter(withdrawReply(core, viewer.id, params))),
    route(api.setAccepted, (core, { viewer, params, body }) =>
      doneAfter(acceptReply(core, viewer, params, body.accepted)),
    ),
    route(api.listBlocked, (core, { viewer }) => readBlocked(core, viewer.id)),
    route(api.blockAuthor, (core, { viewer, params }) => doneAfter(block(core, viewer.id, params.id))),
    route(api.unblockAuthor, (core, { viewer, params }) => doneAfter(unblock(core, viewer.id, params.id))),
  ],
};
