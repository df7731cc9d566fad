import { renderHook } from '@testing-library/react-native';

import { buildPost } from '@/testing/fixtures';
import { createAccountWrapper } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { recordReplyCountChange, useReplyCount } from './replyCounts';

const post = buildPost({ replyCount: 3 });
const fetchedAtMs = Date.parse(post.fetchedAt);
const reply = { parentUri: post.uri, delta: 1, requestedAtMs: fetchedAtMs + 1 };

it.each([
  ['adds a reply published after the fetch', reply, 4],
  ['subtracts a reply deleted after the fetch', { ...reply, delta: -1 }, 2],
  ['ignores a reply that the fetch includes', { ...reply, requestedAtMs: fetchedAtMs - 1 }, 3],
  ['ignores a reply to another post', { ...reply, parentUri: `${post.uri}other` }, 3],
])('%s', async (_name, change, expectedCount) => {
  const { services, scope } = await signInTestAccount();
  recordReplyCountChange(scope.did, change);

  const { result } = renderHook(() => useReplyCount(post), {
    wrapper: createAccountWrapper(services),
  });

  expect(result.current).toBe(expectedCount);
});
