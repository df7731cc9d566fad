import { describe, expect, it } from 'vitest';

import { parseConfig } from '../../src/config/config.js';

const requiredVariables = {
  TOKEN_SECRET: 'a'.repeat(32),
  ENCRYPTION_SECRET: 'b'.repeat(32),
  PUBLIC_URL: 'https://dogear.example.com/',
  TRUST_PROXY: '1',
};

describe('parseConfig', () => {
  it('defaults to the Bluesky network without push', () => {
    expect(parseConfig(requiredVariables)).toMatchObject({
      port: 4000,
      publicUrl: 'https://dogear.example.com',
      pushWebhook: undefined,
      network: { defaultServiceUrl: 'https://bsky.social', appViewDid: 'did:web:api.bsky.app' },
    });
  });

  it.each(Object.keys(requiredVariables))('requires %s', (name) => {
    expect(() => parseConfig({ ...requiredVariables, [name]: '' })).toThrow(name);
  });

  it.each([
    ['TOKEN_SECRET', 'short'],
    ['TRUST_PROXY', 'true'],
    ['PORT', '70000'],
    ['LABELER_DID', 'moderation.example.com'],
    ['PUSH_WEBHOOK_URL', 'https://push.example.com/without-its-secret'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseConfig({ ...requiredVariables, [name]: value })).toThrow(name);
  });
});
