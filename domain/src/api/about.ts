import { z } from 'zod';
import { endpoint } from './endpoint';

export const getAbout = endpoint({
  method: 'GET',
  path: '/about',
  summary: 'Who to contact, and what this server has turned on',
  public: true,
  reply: z.object({
    contactEmail: z.string().nullable(),
    sandboxPurchases: z.boolean(),
    appleSignIn: z.boolean(),
  }),
});
