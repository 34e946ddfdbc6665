import { type ReactNode, useEffect, useState } from 'react';

import { findCode, type InboxMessage, listMessages } from '../../logins/inboxClient';
import { INBOX_URL } from '../addresses';
import { Section } from './Section';

const POLL_INTERVAL_MS = 1500;
const MAX_MESSAGE_COUNT = 4;

function openHtml(html: string): void {
  open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

export function InboxSection(): ReactNode {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);
  useEffect(() => {
    const timer = setInterval(
      () => listMessages(INBOX_URL).then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  const hint = messages
    ? messages.length === 0 && 'Sign-in codes and notices appear here.'
    : 'The inbox cannot be reached. Is npm run dev running?';
  return (
    <Section title="Latest emails" hint={hint}>
      {messages?.slice(0, MAX_MESSAGE_COUNT).map((message, index) => (
        <div key={messages.length - index} className="panel-row" title={message.subject}>
          <span>{message.to}</span>
          <code>{findCode(message)}</code>
          <button onClick={() => openHtml(message.html)}>Open</button>
        </div>
      ))}
    </Section>
  );
}

export function PrintDialogSection({ documents }: { documents: string[] }): ReactNode {
  return (
    <Section
      title="Print dialog"
      hint={documents.length === 0 && 'Label sheets and forms that you print appear here.'}
    >
      {documents.map((html, index) => (
        <div key={index} className="panel-row">
          <span>{new DOMParser().parseFromString(html, 'text/html').title}</span>
          <button onClick={() => openHtml(html)}>Open</button>
        </div>
      ))}
    </Section>
  );
}
