import Bugsnag from '@bugsnag/expo';

import { ApiError } from '@/api/ApiError';

import { startCrashReporter } from './crashReporter';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'digest',
}));

const API_KEY = '0123456789abcdef0123456789abcdef';
const USER_TEXT = 'confidential';

it('does not start Bugsnag without a key', () => {
  const startBugsnag = jest.spyOn(Bugsnag, 'start');

  startCrashReporter(undefined).reportError(new Error('Unreported'));

  expect(startBugsnag).not.toHaveBeenCalled();
});

describe('with a key', () => {
  const fetchStub = jest.fn(async () => ({ ok: true, status: 200, text: async () => '' }));
  let crashReporter;

  beforeAll(() => {
    jest.useFakeTimers();
    for (const method of ['debug', 'info', 'warn'])
      jest.spyOn(console, method).mockImplementation();
    global.fetch = fetchStub;
    crashReporter = startCrashReporter(API_KEY);
  });

  /** Returns the request body that Bugsnag sends for `error`. */
  async function captureReport(error) {
    await jest.advanceTimersByTimeAsync(0);
    fetchStub.mockClear();
    crashReporter.reportError(error);
    await jest.advanceTimersByTimeAsync(0);
    return fetchStub.mock.calls.find(([url]) => url.includes('notify'))[1].body;
  }

  it("reports an error's class, API code and stack", async () => {
    const { events } = JSON.parse(await captureReport(new ApiError('TIMEOUT', 'No response')));

    expect(events[0]).toMatchObject({
      context: 'TIMEOUT',
      exceptions: [{ errorClass: 'ApiError' }],
    });
    expect(JSON.stringify(events[0].exceptions[0].stacktrace)).toContain('crashReporter.test.ts');
  });

  it.each([
    ['a message', new SyntaxError(`Unexpected token in "${USER_TEXT}"`)],
    ['a message line that looks like a frame', new Error(`Meet me\nat ${USER_TEXT} cafe, 10:30`)],
    ['a cause', new Error('Failed', { cause: new Error(USER_TEXT) })],
    ['a cause that is not an error', new Error('Failed', { cause: { text: USER_TEXT } })],
    ['a thrown object', { accessJwt: USER_TEXT }],
    ['a thrown string', USER_TEXT],
  ])('omits user text in %s', async (_source, error) => {
    expect(await captureReport(error)).not.toContain(USER_TEXT);
  });

  it('omits earlier console output and request URLs', async () => {
    console.warn(USER_TEXT);
    await fetch(`http://127.0.0.1/search?q=${USER_TEXT}`);

    expect(await captureReport(new Error('Failed'))).not.toContain(USER_TEXT);
  });
});
