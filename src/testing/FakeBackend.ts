import type { ErrorCode } from '@/api/generated/types.gen';

export interface FakeRequest {
  route: string;
  query: Record<string, string>;
  body: unknown;
  accessToken?: string;
}

type Handler = (request: FakeRequest) => unknown;

export function buildErrorResponse(status: number, code: ErrorCode) {
  return { errorStatus: status, error: { code, message: `Injected ${code}` } };
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** Answers the app's requests with the handlers of a test. An unhandled route is unreachable. */
export class FakeBackend {
  readonly baseUrl = 'http://127.0.0.1:4000';
  /** The backend's clock minus the device's. */
  clockOffsetMs = 0;
  readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, Handler>();

  /** `route` is a method and a decoded path, such as `GET /position/following`. */
  setHandler(route: string, handler: Handler) {
    this.handlers.set(route, handler);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  readonly fetch = async (address: string, init: RequestInit) => {
    const url = new URL(address);
    const request = {
      route: `${init.method} ${decodeURIComponent(url.pathname)}`,
      query: Object.fromEntries(url.searchParams),
      body: init.body && JSON.parse(String(init.body)),
      accessToken: init.headers.Authorization?.replace('Bearer ', ''),
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    if (!handler) throw new TypeError(`No handler for ${request.route}`);

    const result = await Promise.race([handler(request), rejectOnAbort(init.signal)]);
    return {
      status: result?.errorStatus ?? 200,
      headers: new Map([['X-Server-Time', String(Date.now() + this.clockOffsetMs)]]),
      text: async () => JSON.stringify(result) ?? '',
    };
  };
}
