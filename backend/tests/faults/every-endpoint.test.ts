import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import { ApiClient } from '../../dev/workload/api-client.js';
import { callEveryEndpoint } from '../../dev/workload/call-every-endpoint.js';
import { seedWorkload } from '../../dev/workload/seed-workload.js';
import { WORKLOAD_KEYWORD, WORKLOAD_PASSWORD } from '../../dev/workload/workload.js';
import { apiModules } from '../../src/api-modules.js';
import { listOperations } from '../../src/shared/api-operations.js';
import {
  backendUrl,
  fakeNetwork,
  getTestAppContext,
  logLines,
  restartBackend,
} from '../support/test-backend.js';

/** These answer from the server's own data, or continue without the network. */
const LOCAL_OPERATION_PATTERN =
  /\/(health|position|push|backup|account-data|session\/refresh|catch-ups\/)|(GET|DELETE) \/(archives|session)|convo\.open/;
/** These need nothing but the preferences and labelers. */
const PREFERENCE_OPERATION_PATTERN =
  /^GET \/(muted-words|content-filters|interaction-settings|relationships\/repost-mute)/;
/** The network answers these without a body, so any success status is enough. */
const BODILESS_OPERATION_PATTERN =
  /^(?!GET).*\/(bookmarks|muted-words|thread-mute|saved-feeds|content-filters|notifications)/;
const PREFERENCE_METHOD_PATTERN = /\.(getPreferences|labeler\.getServices)$/;
const JWT_PREFIX = 'eyJ';

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

function createFixedTransport(status, text) {
  const headers = { 'content-type': 'application/json' };
  return async () => new Response(text, { status, headers });
}

/** Several bodies hold the user's text, which must not reach the log. */
const FAULTS = [
  { name: 'is slow', transport: waitForAbort, environment: { NETWORK_TIMEOUT_MS: '200' } },
  { name: 'is down', transport: () => Promise.reject(new TypeError('fetch failed')) },
  {
    name: 'fails',
    transport: createFixedTransport(500, `{"error":"Failed","message":"${WORKLOAD_KEYWORD}"}`),
  },
  {
    name: 'is rate-limiting',
    transport: createFixedTransport(429, '{}'),
    expectedCode: 'RATE_LIMITED',
  },
  {
    name: 'sends invalid JSON',
    transport: createFixedTransport(200, WORKLOAD_KEYWORD),
    isGarbage: true,
  },
  { name: 'sends null', transport: createFixedTransport(200, 'null'), isGarbage: true },
  {
    name: 'sends wrong fields',
    transport: createFixedTransport(200, `{"did":"${WORKLOAD_KEYWORD}","commit":0,"rev":0}`),
    isGarbage: true,
  },
];

/** These operations report a fault in terms of their own, whatever it is. */
const OWN_CODES_BY_OPERATION = {
  'GET /feeds/:feedUri/items': expect.stringMatching(/^(FEED|UPSTREAM)_UNAVAILABLE$/),
  'GET /link-card': 'LINK_CARD_UNAVAILABLE',
  'GET /short-links/:shortLinkCode': 'UPSTREAM_UNAVAILABLE',
};

const workload = await seedWorkload(fakeNetwork.seedTarget, 0.1);
const client = new ApiClient(backendUrl);
const calls = [];

/** Most endpoints read the preferences first, and would never reach a request of their own. */
function exemptPreferences(transport) {
  const savedFeed = { id: '1', type: 'feed', value: workload.feedUris[0], pinned: true };
  const preferences = [{ $type: 'app.bsky.actor.defs#savedFeedsPrefV2', items: [savedFeed] }];
  return async (url, init) =>
    PREFERENCE_METHOD_PATTERN.test(url.pathname)
      ? Response.json({ preferences, views: [] })
      : transport(url, init);
}

async function restartAndReconnect(options) {
  await restartBackend(options);
  await client.connectSocket();
}

/** Sends `repeatedCalls` at once, and returns their error codes by operation. */
async function collectErrorCodes(repeatedCalls) {
  const entries = repeatedCalls.map(async (call) => [
    call.operation,
    (await client.tryCall(call)).error?.code,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

beforeAll(async () => {
  const environment = { PUSH_WEBHOOK_URL: fakeNetwork.url, PUSH_WEBHOOK_SECRET: 'webhook-secret' };
  await restartBackend({ environment });
  const recordingClient = new ApiClient(backendUrl, (call, send) => {
    calls.push(call);
    return send();
  });
  await callEveryEndpoint(recordingClient, workload);
  await client.signIn(workload.handle);
});

afterEach(() => client.disconnectSocket());

it('callEveryEndpoint reaches every route', () => {
  const calledRoutes = logLines
    .map((line) => JSON.parse(line))
    .map(({ req, route }) => `${req?.method.toLowerCase()} ${route}`);

  const missingOperations = listOperations(apiModules).filter(
    ({ method, routePath }) => !calledRoutes.includes(`${method} ${routePath}`),
  );

  expect(missingOperations).toEqual([]);
});

describe.each(FAULTS)('while the network $name', (fault) => {
  const { transport, expectedCode = 'UPSTREAM_UNAVAILABLE', isGarbage } = fault;

  it('each endpoint reports the failure of its own request', async () => {
    await restartAndReconnect({ ...fault, transport: exemptPreferences(transport) });
    const networkCalls = calls
      .filter(({ operation }) => !LOCAL_OPERATION_PATTERN.test(operation))
      .filter(({ operation }) => !PREFERENCE_OPERATION_PATTERN.test(operation))
      .filter(({ operation }) => !(isGarbage && BODILESS_OPERATION_PATTERN.test(operation)));

    const codes = await collectErrorCodes(networkCalls);

    const expectedEntries = networkCalls.map(({ operation }) => [operation, expectedCode]);
    expect(codes).toEqual({ ...Object.fromEntries(expectedEntries), ...OWN_CODES_BY_OPERATION });
  });

  it('a read of the preferences reports the failure', async () => {
    await restartBackend(fault);

    await expect(client.call('GET /muted-words')).rejects.toThrow(expectedCode);
  });

  it('positions are still stored and read', async () => {
    await restartBackend(fault);
    const write = calls.findLast(({ operation }) => operation === 'PUT /position/following');

    await client.call(write.operation, write);

    expect(await client.call('GET /position/following')).toEqual(write.body);
  });
});

it('each endpoint refuses a body or payload over the size limit', async () => {
  await restartAndReconnect();
  const oversizedCalls = calls
    .filter(({ body }) => body && !(body instanceof Blob))
    .map((call) => {
      const length = call.operation.startsWith('EMIT') ? 64_000 : 1_000_000;
      return { ...call, body: { ...call.body, padding: 'x'.repeat(length) } };
    });

  const codes = await collectErrorCodes(oversizedCalls);

  expect(new Set(Object.values(codes))).toEqual(new Set(['PAYLOAD_TOO_LARGE']));
});

it('the log of all these calls holds no secret, identity or text', () => {
  const { tokenSecret, encryptionSecret } = getTestAppContext().config;
  const secrets = [tokenSecret, encryptionSecret, 'webhook-secret', WORKLOAD_PASSWORD, JWT_PREFIX];
  const privateValues = [...secrets, workload.handle, workload.did, WORKLOAD_KEYWORD];

  const leakingLines = logLines.filter((line) =>
    privateValues.some((value) => line.includes(value)),
  );

  expect(leakingLines).toEqual([]);
});
