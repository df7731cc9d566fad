import { fetchLoopbackAddress } from '../../dev/loopback-transport.js';
import { startFakeNetwork } from '../../dev/network/fake-network.js';

function connectInteropNetwork({ settings, controlUrl }) {
  async function sendCommand(path, body = {}) {
    const response = await fetch(`${controlUrl}${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
  }

  return {
    settings,
    fetch: fetchLoopbackAddress,
    waitForIndexing: () => sendCommand('/process-all'),
    addLabel: (subject, value) => sendCommand('/labels', { subject, value }),
    close: () => Promise.resolve(),
  };
}

async function startOwnNetwork() {
  const fake = await startFakeNetwork({ port: 0 });
  return {
    fake,
    settings: fake.settings,
    fetch: fake.fetch,
    waitForIndexing: () => Promise.resolve(),
    addLabel: (subject, value) => fake.seedTarget.addLabel(subject, value),
    close: () => fake.close(),
  };
}

/** Connects to Bluesky's real stack when INTEROP_NETWORK describes one, else starts a fake network. */
export async function openTestNetwork() {
  const { INTEROP_NETWORK } = process.env;
  return INTEROP_NETWORK ? connectInteropNetwork(JSON.parse(INTEROP_NETWORK)) : startOwnNetwork();
}
