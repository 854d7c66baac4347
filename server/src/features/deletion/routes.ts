import { deleteMe } from '@mba/domain/api/deletion';
import { doneAfter, type Feature, route } from '../../core/feature';
import { deleteAccount } from './delete-account';

export const deletion: Feature = {
  routes: [route(deleteMe, (core, { viewer }) => doneAfter(deleteAccount(core, viewer.id)))],
};
