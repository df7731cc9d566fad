import { getAppUrl, startRewritingLinks } from './rewriteLinks';

const WEB_URL = 'https://bsky.app/profile/mira.example.com/post/3kaaa?ref_src=embed';
const APP_URL = 'dogear://profile/mira.example.com/post/3kaaa';

function createRoot(html = `<a href="${WEB_URL}">Post</a>`) {
  const root = document.createElement('div');
  root.innerHTML = html;
  return { root, anchor: root.querySelector('a') };
}

/** A mutation observer runs as a microtask. */
function flushMutations() {
  return Promise.resolve();
}

describe('getAppUrl', () => {
  it.each([
    [WEB_URL, APP_URL],
    ['https://bsky.app/profile/did:plc:abc123', 'dogear://profile/did:plc:abc123'],
    ['https://bsky.app/chat/Ab3dE6g', 'dogear://chat/Ab3dE6g'],
  ])('maps %s to %s', (webUrl, expected) => {
    expect(getAppUrl(webUrl)).toBe(expected);
  });

  it.each([
    'https://bsky.app/settings',
    'https://bsky.app/starter-pack/mira.example.com/3kaaa',
    'https://example.com/profile/mira.example.com',
  ])('has no app URL for %s', (url) => {
    expect(getAppUrl(url)).toBeUndefined();
  });
});

describe('startRewritingLinks', () => {
  it('rewrites a link that is added later', async () => {
    const { root } = createRoot('');
    startRewritingLinks(root);

    root.innerHTML = `<p><a href="${WEB_URL}">Post</a></p>`;
    await flushMutations();

    expect(root.querySelector('a').href).toBe(APP_URL);
  });

  it('rewrites a link whose target changes', async () => {
    const { root, anchor } = createRoot('<a href="https://example.com">Post</a>');
    startRewritingLinks(root);

    anchor.href = WEB_URL;
    await flushMutations();

    expect(anchor.href).toBe(APP_URL);
  });

  it('restores the original URL when it stops', () => {
    const { root, anchor } = createRoot();
    const stopRewritingLinks = startRewritingLinks(root);

    stopRewritingLinks();

    expect(anchor.href).toBe(WEB_URL);
  });

  it('does not restore a link that the page has since reused', () => {
    const { root, anchor } = createRoot();
    const stopRewritingLinks = startRewritingLinks(root);
    anchor.href = 'https://example.com/';

    stopRewritingLinks();

    expect(anchor.href).toBe('https://example.com/');
  });
});
