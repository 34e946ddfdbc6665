import type { FakeServices } from '../fakes/services';

/** The server processes the next request, and the phone sees a network failure. */
export function dropNextReply({ network }: FakeServices) {
  network.setInterceptor(async (_, sendRequest) => {
    network.setInterceptor(null);
    await sendRequest();
    throw new TypeError('Network request failed');
  });
}
