import { simpleParser } from 'mailparser';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';

import type { InboxMessage } from '../logins/inboxClient';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(([\w-]+\.)*localhost|127\.0\.0\.1):\d+$/;

interface Inbox {
  smtpUrl: string;
  /** Lists the messages as JSON, newest first. `?to=` selects one recipient. */
  httpUrl: string;
  clearMessages(): void;
  stop(): void;
}

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startInbox(
  httpPort = 0,
  onMessage?: (message: InboxMessage) => void,
): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html, attachments }) => {
        const files = attachments.map(({ filename = '', content }) => ({
          filename,
          text: content.toString(),
        }));
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address, subject, text, html: html || '', attachments: files };
          messages.unshift(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  // A server process that is killed mid-message resets its connection.
  smtpServer.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));
  const httpServer = createServer(({ url = '/', headers: { origin = '' } }, response) => {
    const recipient = new URL(url, 'http://localhost').searchParams.get('to');
    if (LOCAL_ORIGIN_PATTERN.test(origin))
      response.setHeader('Access-Control-Allow-Origin', origin);
    response.setHeader('Content-Type', 'application/json');
    response.setHeader('Connection', 'close');
    response.end(
      JSON.stringify(messages.filter((message) => !recipient || message.to === recipient)),
    );
  });
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${await listenOnLoopback(smtpServer.server)}`,
    httpUrl: `http://${LOOPBACK_HOST}:${await listenOnLoopback(httpServer, httpPort)}`,
    clearMessages: () => void messages.splice(0),
    stop() {
      smtpServer.close();
      httpServer.close();
    },
  };
}
