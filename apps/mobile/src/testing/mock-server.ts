/** Returns the JSON body of a 200 response, or a Response. */
type RouteHandler = (body: never, request: Request) => unknown;

/** Keyed by method and path, for example 'POST /plans'. */
export type Routes = Record<string, RouteHandler>;

export function createErrorResponse(status: number, code: string): Response {
  return new Response(JSON.stringify({ code, message: code }), { status });
}

class SilentWebSocket {
  send() {}
  close() {}
  addEventListener() {}
}

/** Replaces the network. A request without a handler fails as it does offline. routes may be changed later. */
export function mockServer(routes: Routes): void {
  async function handleRequest(input: RequestInfo, init?: RequestInit): Promise<Response> {
    const request = input instanceof Request ? input : new Request(input, init);
    const handler = routes[`${request.method} ${new URL(request.url).pathname}`];
    if (!handler) throw new TypeError('Network request failed');
    const text = await request.text();
    const result = await handler((text ? JSON.parse(text) : undefined) as never, request);
    return result instanceof Response ? result : new Response(JSON.stringify(result ?? {}));
  }
  Object.assign(globalThis, { fetch: handleRequest, WebSocket: SilentWebSocket });
}
