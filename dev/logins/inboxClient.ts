export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; text: string }[];
}

/** Returns the messages of the development inbox, newest first. */
export async function listMessages(inboxUrl: string, recipient = ''): Promise<InboxMessage[]> {
  const response = await fetch(`${inboxUrl}/?to=${encodeURIComponent(recipient)}`);
  return (await response.json()) as InboxMessage[];
}

export function findCode(message: InboxMessage): string | undefined {
  return /code is (\d{6})/.exec(message.text)?.[1];
}

export async function readLatestCode(inboxUrl: string, recipient: string): Promise<string> {
  const code = (await listMessages(inboxUrl, recipient)).map(findCode).find(Boolean);
  if (!code) throw new Error(`The inbox has no code for ${recipient}.`);
  return code;
}
