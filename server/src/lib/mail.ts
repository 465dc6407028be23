import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { Refusal } from './refusal';

export type SendCode = (to: string, code: string, minutesValid: number) => Promise<void>;

// Short enough for the user to hear of a stalled mail server before the app gives up.
const PATIENCE_MS = 8000;

export function codeSender({ SMTP_URL, MAIL_FROM }: Settings, log: FastifyBaseLogger): SendCode {
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return async (to, code, minutesValid) => {
    try {
      await transport.sendMail({
        from: MAIL_FROM,
        to,
        subject: `${code} is your Fondays code`,
        text: [
          `Your Fondays sign-in code is ${code}`,
          `It works once, for the next ${minutesValid} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join('\n\n'),
      });
    } catch (error) {
      // A mail server's own words may quote the address or the subject.
      const { code: fault, command, responseCode } = error as Record<string, unknown>;
      log.error({ fault, command, responseCode }, 'The mail server at SMTP_URL took no mail');
      throw new Refusal('mail_failed');
    }
  };
}
