import { z } from 'zod';
import { countCharacters } from '../characters';
import { TARGET_EXAMS } from '../exams';
import { LIMITS } from '../limits';
import { done, isoTime, requiredText } from './common';
import { endpoint } from './endpoint';

export const ROLES = ['aspirant', 'expert', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const MESSAGE_TYPES = ['NEW_SET', 'EXAM_UPDATE', 'OFFER'] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

/** Which types of message raise a notification. */
export const notificationChoices = z.record(z.enum(MESSAGE_TYPES), z.boolean());

export const user = z.object({
  id: z.string(),
  email: z.string().nullable(),
  /** Null until the profile is set up. */
  displayName: z.string().nullable(),
  role: z.enum(ROLES),
  targetExams: z.array(z.enum(TARGET_EXAMS)),
  targetYear: z.int().nullable(),
  publicProfile: z.boolean(),
  notifications: notificationChoices,
  premiumUntil: isoTime.nullable(),
  createdAt: isoTime,
});
export type User = z.infer<typeof user>;

const AN_ADDRESS = 'Enter an e-mail address, such as name@example.com.';
export const emailAddress = z
  .string(AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, { error: 'An e-mail address can have at most 254 characters.', abort: true })
  .regex(z.regexes.email, AN_ADDRESS);

const SIX_DIGITS = 'Enter the six digits from the e-mail.';
export const signInCode = z
  .string(SIX_DIGITS)
  .trim()
  .regex(/^\d{6}$/, SIX_DIGITS);

const { min, max } = LIMITS.displayName;
const A_YEAR = 'Choose a target year from 2020 to 2100.';
export const profile = z.object({
  displayName: z
    .string('Enter a display name.')
    .trim()
    .pipe(
      requiredText('Your name', max)
        .refine((name) => countCharacters(name) >= min, `Your name needs at least ${min} characters.`)
        .refine((name) => !/\p{Cc}/u.test(name), 'Your name must fit on one line.'),
    ),
  targetExams: z
    .array(z.enum(TARGET_EXAMS, `Choose exams from ${TARGET_EXAMS.join(', ')}.`), 'Choose at least one exam.')
    .min(1, 'Choose at least one exam.')
    .max(TARGET_EXAMS.length, 'Choose each exam once.'),
  targetYear: z.int(A_YEAR).min(2020, A_YEAR).max(2100, A_YEAR),
  publicProfile: z.boolean().optional(),
  notifications: notificationChoices.optional(),
});
export type Profile = z.infer<typeof profile>;

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export const signInByEmail = endpoint({
  method: 'POST',
  path: '/auth/email',
  summary: 'Send a sign-in code or, given the code, sign in',
  public: true,
  body: z.object({ email: emailAddress, code: signInCode.optional() }),
  reply: z.union([session, done]),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session',
  reply: done,
});

export const getMe = endpoint({ method: 'GET', path: '/me', summary: 'The signed-in user', reply: user });

export const updateMe = endpoint({
  method: 'PUT',
  path: '/me',
  summary: 'Set up or change the profile',
  body: profile,
  reply: user,
});
