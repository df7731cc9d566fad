import type { Socket } from 'socket.io-client';
import type { ZodType } from 'zod';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { ApiError, hasErrorCode } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { AccountScope } from '@/auth/AccountScope';

import { emitRequest, openSocket, waitUntilClosed } from './socket';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

type EventListener = (event: string, payload: unknown) => void;

/** An account's socket to the backend. Subscriptions outlive each reconnection. */
export interface RealtimeConnection {
  statusStore: StoreApi<{ isConnected: boolean }>;
  /** Connects, and reconnects with backoff until the returned function runs or the session ends. */
  start(): () => void;
  /** Ignores a payload that does not match `schema`. Returns a function that unsubscribes. */
  subscribe<Payload>(
    event: string,
    schema: ZodType<Payload>,
    listener: (payload: Payload) => void,
  ): () => void;
  /** Throws `OFFLINE` while disconnected: nothing is buffered or sent twice. */
  request<Result>(event: string, payload: unknown, schema: ZodType<Result>): Promise<Result>;
}

/** The jitter spreads the devices that one restart of the backend disconnects. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

export function createRealtimeConnection(api: ApiClient): RealtimeConnection {
  const statusStore = createStore(() => ({ isConnected: false }));
  const listeners = new Set<EventListener>();
  let socket: Socket | undefined;

  function updateStatus(): void {
    statusStore.setState({ isConnected: socket?.connected ?? false });
  }

  async function runSocket(accessToken: string, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    socket = openSocket(api.baseUrl, { accessToken });
    socket.on('connect', updateStatus).on('disconnect', updateStatus);
    socket.onAny((event: string, payload: unknown) =>
      listeners.forEach((listener) => listener(event, payload)),
    );
    await waitUntilClosed(socket, signal);
  }

  function start(): () => void {
    const controller = new AbortController();
    let failureCount = 0;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    async function connect(): Promise<void> {
      try {
        await api.runWithAccessToken((accessToken) => runSocket(accessToken, controller.signal));
        failureCount = 0;
      } catch (error) {
        if (hasErrorCode(error, 'SESSION_REVOKED')) return;
        failureCount += 1;
      }
      if (controller.signal.aborted) return;
      reconnectTimer = setTimeout(() => void connect(), getReconnectDelayMs(failureCount));
    }

    void connect();
    return () => {
      clearTimeout(reconnectTimer);
      controller.abort();
    };
  }

  return {
    statusStore,
    start,
    subscribe(event, schema, listener) {
      const handleEvent: EventListener = (receivedEvent, payload) => {
        if (receivedEvent !== event) return;
        const result = schema.safeParse(payload);
        if (result.success) listener(result.data);
      };
      listeners.add(handleEvent);
      return () => void listeners.delete(handleEvent);
    },
    async request(event, payload, schema) {
      if (!socket?.connected) throw new ApiError('OFFLINE', 'The socket is not connected');
      return emitRequest(socket, event, payload, schema);
    },
  };
}

const connectionsByApi = new WeakMap<ApiClient, RealtimeConnection>();

export function getRealtimeConnection({ api }: AccountScope): RealtimeConnection {
  const connection = connectionsByApi.get(api) ?? createRealtimeConnection(api);
  connectionsByApi.set(api, connection);
  return connection;
}
