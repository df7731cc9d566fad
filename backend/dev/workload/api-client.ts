import { io } from 'socket.io-client';
import type { Socket } from 'socket.io-client';

import { sessionSchema } from '../../src/modules/session/session.validation.js';
import type { Session } from '../../src/modules/session/session.validation.js';
import { errorResponseSchema } from '../../src/shared/errors/error-code.js';
import { socketAcknowledgementSchema } from '../../src/socket/socket.validation.js';
import type { SocketAcknowledgement } from '../../src/socket/socket.validation.js';
import { WORKLOAD_PASSWORD } from './workload.js';

export interface CallInput {
  /** The values of the `:name` segments of the path. */
  params?: Record<string, string | undefined>;
  query?: Record<string, string>;
  /** A JSON body, a socket payload or a file to upload. */
  body?: object;
}

export interface ApiCall extends CallInput {
  /** A method and a path, optionally followed by a remark, or `EMIT` and a socket event. */
  operation: string;
}

/** Runs around each call, which `send` performs. */
export type CallObserver = (call: ApiCall, send: () => Promise<unknown>) => Promise<unknown>;

/** One device. */
export class ApiClient {
  private accessToken = '';
  private socket: Socket | undefined;

  constructor(
    private readonly backendUrl: string,
    private readonly observeCall: CallObserver = (_call, send) => send(),
  ) {}

  async signIn(handle: string): Promise<Session> {
    const body = { identifier: handle, password: WORKLOAD_PASSWORD };
    const session = sessionSchema.parse(await this.call('POST /session', { body }));
    this.accessToken = session.accessJwt;
    return session;
  }

  connectSocket(): Promise<void> {
    const socket = io(this.backendUrl, {
      transports: ['websocket'],
      auth: { accessToken: this.accessToken },
      forceNew: true,
      reconnection: false,
    });
    this.socket = socket;
    return new Promise((resolve, reject) => {
      socket.on('connect', resolve).on('connect_error', reject);
    });
  }

  isConnected(): boolean {
    return this.socket?.connected ?? false;
  }

  disconnectSocket(): void {
    this.socket?.disconnect();
  }

  /** Resolves to the body of the response. Rejects if that is an error. */
  call(operation: string, input?: CallInput): Promise<unknown> {
    const call = { operation, ...input };
    return this.observeCall(call, async () => {
      const result = await this.tryCall(call);
      if ('error' in result) throw new Error(`${operation}: ${JSON.stringify(result.error)}`);
      return result.data;
    });
  }

  /** Resolves to the body of the response as `data`, or to its `error`. */
  async tryCall({ operation, ...input }: ApiCall): Promise<SocketAcknowledgement> {
    const [method = '', target = ''] = operation.split(' ');
    if (method === 'EMIT') {
      return socketAcknowledgementSchema.parse(await this.socket?.emitWithAck(target, input.body));
    }

    const response = await this.sendRequest(method, target, input);
    const isJson = response.headers.get('content-type')?.includes('json');
    const data = await (isJson ? response.json() : response.arrayBuffer());
    return response.ok ? { data } : errorResponseSchema.parse(data);
  }

  private sendRequest(method: string, route: string, input: CallInput): Promise<Response> {
    const { params = {}, query, body } = input;
    const path = route.replaceAll(/:\w+/g, (name) =>
      encodeURIComponent(params[name.slice(1)] ?? ''),
    );
    const url = `${this.backendUrl}${path}?${new URLSearchParams(query).toString()}`;
    const headers = new Headers({ authorization: `Bearer ${this.accessToken}` });

    if (body instanceof Blob) {
      const form = new FormData();
      form.set('file', body);
      return fetch(url, { method, headers, body: form });
    }
    headers.set('content-type', 'application/json');
    return fetch(url, { method, headers, body: JSON.stringify(body) });
  }
}
