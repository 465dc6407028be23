import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  code: string | undefined;
  receivedAt: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. A mail is here by the time that its sender hears it was accepted. */
  mails: Mail[];
  latestCodeFor(address: string): string | undefined;
  close(): Promise<void>;
}

/** A real SMTP server on this computer that keeps what it receives. */
export async function startInbox(onMail?: (mail: Mail) => void): Promise<Inbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = {
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          subject,
          text,
          code: /\b\d{6}\b/.exec(text)?.[0],
          receivedAt: new Date().toISOString(),
        };
        mails.unshift(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail resets its connection, which is no fault of the inbox.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    latestCodeFor: (address) => mails.find(({ to }) => to === address)?.code,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
