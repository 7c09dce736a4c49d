import { calculateRetryDelayMs } from '@aplomb/core';
import * as v from 'valibot';

import type { SyncEngine } from './engine';

interface LiveUpdateOptions {
  apiUrl: string;
  getToken: () => string;
  syncEngine: Pick<SyncEngine, 'handleEvent' | 'requestSync'>;
}

const UNAUTHORIZED_CLOSE_CODE = 4401;

const eventSchema = v.pipe(v.string(), v.parseJson(), v.object({ type: v.string() }));

/** Keeps a WebSocket to the server's events open, reconnecting with back-off. Returns the function that closes it. */
export function connectLiveUpdates({ apiUrl, getToken, syncEngine }: LiveUpdateOptions): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage(data: unknown): void {
    const event = v.safeParse(eventSchema, data);
    if (!event.success) return;
    failureCount = 0;
    // Events published before the server confirmed the subscription are lost, so everything may be stale.
    if (event.output.type === 'ready') syncEngine.requestSync();
    else syncEngine.handleEvent(event.output.type);
  }

  function connect(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token: getToken() }));
    socket.onmessage = ({ data }) => handleMessage(data);
    // Every error is followed by a close event, which reconnects.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      // The refused request then signs the user out.
      if (code === UNAUTHORIZED_CLOSE_CODE) syncEngine.requestSync();
      failureCount += 1;
      retryTimer = setTimeout(connect, calculateRetryDelayMs(failureCount, Math.random()));
    };
  }

  connect();
  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}
