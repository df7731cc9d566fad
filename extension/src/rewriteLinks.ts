import { BLUESKY_WEB_URL } from '@/config/urls';
import { formatAppUrl } from '@/navigation/formatLink';
import { parseLink } from '@/navigation/parseLink';
import type { BlueskyLink } from '@/navigation/parseLink';

const BLUESKY_HOST = new URL(BLUESKY_WEB_URL).host;
const REWRITTEN_LINK_TYPES: BlueskyLink['type'][] = ['post', 'profile', 'invite'];

/** Returns undefined unless `url` leads to a Bluesky post, profile or invite. */
export function getAppUrl(url: string): string | undefined {
  const link = parseLink(url);
  return link && REWRITTEN_LINK_TYPES.includes(link.type) ? formatAppUrl(link) : undefined;
}

function findAnchors(node: Node): HTMLAnchorElement[] {
  if (!(node instanceof Element)) return [];
  return [node, ...node.querySelectorAll('a[href]')].filter(
    (element) => element instanceof HTMLAnchorElement,
  );
}

/**
 * Points the Bluesky links under `root` at the app, including those that are added or changed
 * later. Returns a function that stops doing so and restores the original links.
 */
export function startRewritingLinks(root: Element): () => void {
  const rewritesByAnchor = new WeakMap<HTMLAnchorElement, { webUrl: string; appUrl: string }>();

  function rewriteAnchor(anchor: HTMLAnchorElement): void {
    // A page can have thousands of other links, which are not worth parsing.
    if (!anchor.host.endsWith(BLUESKY_HOST)) return;
    const appUrl = getAppUrl(anchor.href);
    // A link in an editor is part of what the user is writing to someone else.
    if (!appUrl || anchor.isContentEditable) return;
    rewritesByAnchor.set(anchor, { webUrl: anchor.href, appUrl });
    anchor.href = appUrl;
  }

  function restoreAnchor(anchor: HTMLAnchorElement): void {
    const rewrite = rewritesByAnchor.get(anchor);
    if (rewrite?.appUrl === anchor.href) anchor.href = rewrite.webUrl;
  }

  const observer = new MutationObserver((mutations) => {
    const changedNodes = mutations.flatMap(({ type, target, addedNodes }) =>
      type === 'attributes' ? [target] : [...addedNodes],
    );
    changedNodes.flatMap(findAnchors).forEach(rewriteAnchor);
  });
  findAnchors(root).forEach(rewriteAnchor);
  observer.observe(root, { subtree: true, childList: true, attributeFilter: ['href'] });

  return () => {
    observer.disconnect();
    findAnchors(root).forEach(restoreAnchor);
  };
}
