export interface ServerConnection {
  baseUrl: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  openSocket(url: string): WebSocket;
}

export function createServerConnection(baseUrl: string): ServerConnection {
  return {
    baseUrl,
    fetch: (request, init) => fetch(request, init),
    openSocket: (url) => new WebSocket(url),
  };
}
