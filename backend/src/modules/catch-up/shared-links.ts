import type { Actor } from '../actor/actor.validation.js';
import type { LinkEmbed } from '../post/media-embed.validation.js';
import type { BacklogEntry } from './backlog-entry.js';
import type { CatchUpLink } from './catch-up.validation.js';

const MAX_LINK_COUNT = 20;
const MAX_LISTED_SHARER_COUNT = 3;
const TRACKING_PARAMETER_PATTERN = /^(utm_.+|fbclid|gclid)$/i;

/** Ignores the scheme, `www.`, a trailing slash, the fragment and tracking parameters. */
export function getLinkKey(uri: string): string {
  const { host, pathname, searchParams } = new URL(uri);
  const parameters = [...searchParams].filter(([name]) => !TRACKING_PARAMETER_PATTERN.test(name));
  const query = new URLSearchParams(parameters).toString();
  return `${host.replace(/^www\./, '')}${pathname.replace(/\/$/, '')}?${query}`;
}

/** Ranks links by the count of different accounts that posted or reposted them. */
export function rankLinks(entries: BacklogEntry[]): CatchUpLink[] {
  const groupsByKey = new Map<string, { link: LinkEmbed; sharersByDid: Map<string, Actor> }>();
  for (const { link, actor } of entries) {
    if (!link) continue;
    const key = getLinkKey(link.uri);
    const group = groupsByKey.get(key) ?? { link, sharersByDid: new Map<string, Actor>() };
    if (!group.link.title) group.link = link;
    group.sharersByDid.set(actor.did, actor);
    groupsByKey.set(key, group);
  }

  return [...groupsByKey.values()]
    .sort((first, second) => second.sharersByDid.size - first.sharersByDid.size)
    .slice(0, MAX_LINK_COUNT)
    .map(({ link, sharersByDid }) => ({
      link,
      sharerCount: sharersByDid.size,
      sharers: [...sharersByDid.values()].slice(0, MAX_LISTED_SHARER_COUNT),
    }));
}
