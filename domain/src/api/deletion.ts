import { done } from './common';
import { endpoint } from './endpoint';

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account and everything that it stored',
  reply: done,
});
