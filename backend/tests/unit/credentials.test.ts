import { describe, expect, it } from 'vitest';

import { normalizeCredentials } from '../../src/modules/session/credentials.js';

function normalizeFields(fields) {
  return normalizeCredentials(
    { identifier: 'mira.example.com', password: 'secret', ...fields },
    'https://bsky.social',
  );
}

describe('normalizeCredentials', () => {
  it.each([
    ['\u202A@Mira.example.com\u202C', 'mira.example.com'],
    [' mira.example.com\u00A0\n', 'mira.example.com'],
    ['＠ｍｉｒａ．example.com', 'mira.example.com'],
    ['Mira+sky@Example.com ', 'mira+sky@example.com'],
    ['@Mira', 'mira.bsky.social'],
    ['did:web:example.com', 'did:web:example.com'],
  ])('reads the identifier %j as %s', (identifier, expected) => {
    expect(normalizeFields({ identifier }).identifier).toBe(expected);
  });

  it.each([
    ['pds.example.com', 'https://pds.example.com'],
    ['https://PDS.example.com/', 'https://pds.example.com'],
    ['https://pds.example.com/home', 'https://pds.example.com'],
    [' pds.example.com:8443 ', 'https://pds.example.com:8443'],
    [' ', 'https://bsky.social'],
    [undefined, 'https://bsky.social'],
  ])('reads the server address %j as %s', (serviceUrl, expected) => {
    expect(normalizeFields({ serviceUrl }).serviceUrl).toBe(expected);
  });

  it.each(['my server', 'ftp://pds.example.com', 'mira@example.com', 'https://'])(
    'rejects the server address %j',
    (serviceUrl) => {
      expect(() => normalizeFields({ serviceUrl })).toThrow('serviceUrl is not a server address');
    },
  );

  it('trims a pasted app password', () => {
    expect(normalizeFields({ password: ' abcd-efgh-2345-mnop\n' }).password).toBe(
      'abcd-efgh-2345-mnop',
    );
  });

  it('leaves an account password unchanged', () => {
    expect(normalizeFields({ password: ' Ｐass word ' }).password).toBe(' Ｐass word ');
  });

  it.each([
    [' abcde-23456 ', 'ABCDE-23456'],
    ['', undefined],
  ])('reads the 2FA code %j as %j', (authFactorToken, expected) => {
    expect(normalizeFields({ authFactorToken }).authFactorToken).toBe(expected);
  });
});
