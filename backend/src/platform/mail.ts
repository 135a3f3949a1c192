import { createTransport } from 'nodemailer';

import type { Platform } from './platform';

interface Letter {
  to: string;
  subject: string;
  text: string;
}

const PATIENCE = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

/**
 * Sends plain text through the operator's SMTP server, or is undefined where there is none.
 * Sending is never awaited by a request, so a reply's timing does not show whether mail went.
 */
export function createMailer({ app, settings, log, origin }: Platform) {
  if (!settings.SMTP_URL) return undefined;
  const transport = createTransport({ ...PATIENCE, url: settings.SMTP_URL });
  const sending = new Set<Promise<unknown>>();
  app.addHook('onClose', () => Promise.all(sending));

  return ({ to, subject, text }: Letter) => {
    const from = settings.MAIL_FROM ?? `Intro Network <no-reply@${new URL(origin()).hostname}>`;
    const sent: Promise<unknown> = transport
      .sendMail({ from, to: { name: '', address: to }, subject, text })
      .catch((fault: unknown) => {
        // The fault's message can quote the recipient's address.
        const { code, responseCode } = fault as { code?: string; responseCode?: number };
        log.error({ code, responseCode }, 'mail was not sent: check SMTP_URL and MAIL_FROM');
      })
      .finally(() => sending.delete(sent));
    sending.add(sent);
  };
}

export type Mailer = NonNullable<ReturnType<typeof createMailer>>;
