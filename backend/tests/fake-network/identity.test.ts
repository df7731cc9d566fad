import { describe, expect, it } from 'vitest';

import { fakeNetwork, getTestAppContext } from '../support/test-backend.js';
import { createTestAccount } from '../support/test-user.js';

const RESOLVE_METHOD = 'com.atproto.identity.resolveHandle';
const { network } = getTestAppContext();

describe('resolveHandle', () => {
  it('resolves a handle and its pasted form with one request', async () => {
    const { did, handle } = await createTestAccount();
    const initialCount = fakeNetwork.faults.countRequests(RESOLVE_METHOD);

    expect(await network.resolveHandle(handle)).toBe(did);
    expect(await network.resolveHandle(`\u202A@${handle.toUpperCase()}\u202C`)).toBe(did);
    expect(fakeNetwork.faults.countRequests(RESOLVE_METHOD) - initialCount).toBe(1);
  });

  it.each(['unknown.test', 'not a handle'])('returns undefined for %j', async (handle) => {
    expect(await network.resolveHandle(handle)).toBeUndefined();
  });

  it('does not report an outage as an unknown handle', async () => {
    fakeNetwork.faults.add({ method: RESOLVE_METHOD, times: 1, type: 'error', status: 503 });

    await expect(network.resolveHandle('mira.test')).rejects.toMatchObject({ status: 503 });
  });
});

describe('resolvePdsUrl', () => {
  it("returns the PDS in the DID's document", async () => {
    const { did } = await createTestAccount();

    expect(await network.resolvePdsUrl(did)).toBe(fakeNetwork.url);
  });

  it('fails for an unregistered DID', async () => {
    const request = network.resolvePdsUrl(`did:plc:${'a'.repeat(24)}`);

    await expect(request).rejects.toMatchObject({ code: 'UPSTREAM_UNAVAILABLE' });
  });
});
