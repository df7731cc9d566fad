import { Eta } from 'eta';

import { detectMimeType } from './mime-type.js';
import type { FakeWebPage } from './seed-target.js';
import type { NetworkState } from './state/network-state.js';

const SHORT_LINK_HOST = 'go.bsky.app';
const IMAGE_PATH = '/og-image';
const PAGE_TEMPLATE = `<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <title><%= it.title %></title>
    <meta property="og:title" content="<%= it.title %>">
    <meta property="og:description" content="<%= it.description %>">
    <% if (it.imageUrl) { %><meta property="og:image" content="<%= it.imageUrl %>"><% } %>
  </head>
  <body><h1><%= it.title %></h1></body>
</html>`;

const eta = new Eta();

function createNotFoundResponse(): Response {
  return new Response('Not Found', { status: 404 });
}

function serveShortLink(state: NetworkState, request: Request): Response {
  const { pathname, searchParams } = new URL(request.url);
  const url =
    pathname === '/redirect'
      ? searchParams.get('u')
      : state.shortLinksByCode.get(pathname.slice(1));
  if (!url) return createNotFoundResponse();
  const acceptsJson = request.headers.get('accept')?.includes('application/json');
  return acceptsJson ? Response.json({ url }) : Response.redirect(url, 301);
}

function getImagePath(page: FakeWebPage): string {
  return `${IMAGE_PATH}${new URL(page.url).pathname}`;
}

/** Serves the page at `url`'s path, or that page's image. The scheme and query are ignored. */
async function serveWebSite(pages: FakeWebPage[], url: URL): Promise<Response> {
  const imageBytes = pages.find((page) => getImagePath(page) === url.pathname)?.imageBytes;
  if (imageBytes) {
    return new Response(imageBytes, {
      headers: { 'content-type': await detectMimeType(imageBytes) },
    });
  }

  const page = pages.find((candidate) => new URL(candidate.url).pathname === url.pathname);
  if (!page) return createNotFoundResponse();
  const imageUrl = page.imageBytes && new URL(getImagePath(page), page.url).href;
  return new Response(eta.renderString(PAGE_TEMPLATE, { ...page, imageUrl }), {
    headers: { 'content-type': 'text/html; charset=utf-8' },
  });
}

/** Creates a fetch that reaches the network's own servers, web pages and short links only. */
export function createFakeFetch(
  state: NetworkState,
  isOwnOrigin: (origin: string) => boolean,
): typeof fetch {
  return async (input, init) => {
    const url = new URL(input instanceof Request ? input.url : input);
    if (isOwnOrigin(url.origin)) return fetch(input, init);
    if (url.host === SHORT_LINK_HOST) return serveShortLink(state, new Request(input, init));

    const pages = [...state.webPagesByUrl.values()].filter(
      (page) => new URL(page.url).host === url.host,
    );
    if (pages.length > 0) return serveWebSite(pages, url);
    throw new TypeError('fetch failed', {
      cause: new Error(`${url.origin} is outside the fake network`),
    });
  };
}
