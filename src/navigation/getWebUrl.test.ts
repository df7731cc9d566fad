import { getWebUrl } from './getWebUrl';

it.each([
  ['', '/profile/did:plc:mira'],
  ['/app.bsky.feed.post/3kaaa', '/profile/did:plc:mira/post/3kaaa'],
  ['/app.bsky.graph.list/3kaaa', '/profile/did:plc:mira/lists/3kaaa'],
  ['/app.bsky.graph.starterpack/3kaaa', '/starter-pack/did:plc:mira/3kaaa'],
  ['/com.example.poll/3kaaa', '/profile/did:plc:mira'],
])('maps the record path "%s" to %s', (recordPath, expectedPath) => {
  expect(getWebUrl(`at://did:plc:mira${recordPath}`)).toBe(`https://bsky.app${expectedPath}`);
});
