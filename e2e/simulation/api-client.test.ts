import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createApiClient, createTimeoutFetch } from '@/api/client';
import { needsConnection } from '@/api/errors';

async function requestFromMockServer(listener: RequestListener, timeoutMs = 30_000) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('The mock server has no TCP address');

  const onUnauthorized = vi.fn();
  const baseUrl = `http://127.0.0.1:${address.port}`;
  const api = createApiClient({ baseUrl, onUnauthorized, fetch: createTimeoutFetch(timeoutMs) });
  const error = await api.GET('/account').catch((reason: unknown) => reason);
  return { error, onUnauthorized };
}

function respondWith(status: number, body: string): RequestListener {
  return (_, response) => response.writeHead(status).end(body);
}

describe('the API client', () => {
  it('times out when the server accepts the connection and never responds', async () => {
    const { error } = await requestFromMockServer(() => undefined, 100);

    expect(error).toMatchObject({ code: 'timeout' });
    expect(needsConnection(error)).toBe(true);
  });

  it('times out when the body never ends', async () => {
    const { error } = await requestFromMockServer((_, response) => response.writeHead(200).write('{'), 100);

    expect(error).toMatchObject({ code: 'timeout' });
  });

  it('keeps the user signed in when the connection drops', async () => {
    const { error, onUnauthorized } = await requestFromMockServer((request) => request.socket.destroy());

    expect(needsConnection(error)).toBe(true);
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('treats a gateway error as a missing connection', async () => {
    const { error } = await requestFromMockServer(respondWith(502, '<h1>Bad Gateway</h1>'));

    expect(needsConnection(error)).toBe(true);
  });

  it('throws the code of an error that the API itself reports', async () => {
    const body = JSON.stringify({ code: 'email_delivery_failed', message: 'SMTP failed' });

    const { error } = await requestFromMockServer(respondWith(502, body));

    expect(error).toMatchObject({ code: 'email_delivery_failed', status: 502 });
    expect(needsConnection(error)).toBe(false);
  });

  it('reports a token that the API refuses', async () => {
    const body = JSON.stringify({ code: 'unauthorized', message: 'Token revoked' });

    const { onUnauthorized } = await requestFromMockServer(respondWith(401, body));

    expect(onUnauthorized).toHaveBeenCalledOnce();
  });

  it('keeps the user signed in after a 401 from a proxy', async () => {
    const { onUnauthorized } = await requestFromMockServer(respondWith(401, '<h1>Wi-Fi login</h1>'));

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
