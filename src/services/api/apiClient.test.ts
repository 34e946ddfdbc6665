import { once } from 'node:events';

import { createApiClient, unwrapReply } from './apiClient';
import { createServerConnection, type ServerConnection } from './ServerConnection';

function fetchAccount(
  fetch: ServerConnection['fetch'],
  token: string | null = null,
  timeoutMs?: number,
) {
  const server = { ...createServerConnection('https://api.example.com'), fetch };
  return unwrapReply(createApiClient(server, () => token, timeoutMs).GET('/me'));
}

test.each([
  ['secret', 'Bearer secret'],
  [null, null],
])('the token %s is sent as the header %s', async (token, expectedHeader) => {
  const reply = fetchAccount(
    async ({ headers }) => Response.json(headers.get('Authorization')),
    token,
  );
  expect(await reply).toBe(expectedHeader);
});

test('a refusal keeps the server’s status and code', async () => {
  const body = { code: 'forbidden', message: 'Refused.' };
  const reply = fetchAccount(async () => Response.json(body, { status: 403 }));
  await expect(reply).rejects.toMatchObject({ status: 403, code: 'forbidden' });
});

test.each([
  ['a captive portal', 200, 'unreachable'],
  ['a proxy without a server', 502, 'unreachable'],
  ['a proxy’s size limit', 413, 'too_large'],
])('the HTML page of %s (%i) is the error %s', async (_, status, code) => {
  const response = new Response('<html>', { status, headers: { 'Content-Type': 'text/html' } });
  await expect(fetchAccount(async () => response)).rejects.toMatchObject({ code });
});

test('a request without a reply is aborted after the timeout', async () => {
  const waitForAbort: ServerConnection['fetch'] = (_, { signal }) =>
    once(signal, 'abort').then(() => Promise.reject(signal.reason));
  await expect(fetchAccount(waitForAbort, null, 1)).rejects.toMatchObject({ code: 'unreachable' });
});
