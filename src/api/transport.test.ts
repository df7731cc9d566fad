import { z } from 'zod';

import { FakeBackend } from '@/testing/FakeBackend';

import { sendRequest } from './transport';

jest.mock('expo-localization', () => ({
  getLocales: () => ['pt', 'en', null, 'pt'].map((languageCode) => ({ languageCode })),
}));

it("sends each of the device's languages once, in order, as Accept-Language", async () => {
  const backend = new FakeBackend();
  backend.setHandler('GET /value', () => 42);
  const fetchSpy = jest.spyOn(backend, 'fetch');

  await sendRequest(backend, { path: '/value', schema: z.number() });

  const [[, { headers }]] = fetchSpy.mock.calls;
  expect(headers['Accept-Language']).toBe('pt,en');
});
