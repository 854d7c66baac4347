import { LIMITS } from '@mba/domain/limits';
import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export type SendCode = (email: string, code: string) => Promise<void>;

// Shorter than the app's own time-out, so that the user gets the server's message.
const PATIENCE_MS = 7000;

export function codeSender({ smtpUrl, mailFrom }: Settings): SendCode {
  if (!smtpUrl)
    return async (email, code) => void process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return async (email, code) => {
    await transport.sendMail({
      from: mailFrom,
      to: email,
      subject: `${code} is your MBA Prep sign-in code`,
      text: `Your MBA Prep sign-in code is ${code}.\n\nIt works once, for ${LIMITS.codeMinutes} minutes.\nIf you did not ask for it, ignore this e-mail.\n`,
    });
  };
}
