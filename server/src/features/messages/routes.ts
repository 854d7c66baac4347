import {
  listMessages,
  listSentMessages,
  markInboxRead,
  markMessageRead,
  savePushToken,
  sendMessage,
} from '@mba/domain/api/messages';
import { doneAfter, type Feature, route } from '../../core/feature';
import { markRead, markReadThrough, readInbox } from './inbox';
import { storePushToken } from './push-token';
import { sendToEverybody, sentToEverybody } from './sending';

export const messages: Feature = {
  routes: [
    route(listMessages, (core, { viewer, query }) => readInbox(core, viewer.id, query.cursor)),
    route(markMessageRead, (core, { viewer, params }) =>
      doneAfter(markRead(core, viewer.id, Number(params.id))),
    ),
    route(markInboxRead, (core, { viewer, body }) =>
      doneAfter(markReadThrough(core, viewer.id, Number(body.throughId))),
    ),
    route(savePushToken, (core, { viewer, body }) => doneAfter(storePushToken(core, viewer.id, body.token))),
    route(sendMessage, (core, { body }) => sendToEverybody(core, body)),
    route(listSentMessages, (core, { query }) => sentToEverybody(core, query.cursor)),
  ],
};
