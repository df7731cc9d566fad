import { test as isLink } from 'linkifyjs';

interface LinkMatch {
  index: number;
  text: string;
  uri: string;
}

const LATIN_CHARACTERS = String.raw`\p{Script=Latin}\d`;
const HOST_LABEL = String.raw`[\p{L}\p{M}\p{N}_\-]+`;
/** Punctuation outside ASCII ends a link, except for the en dash of article titles. */
const PORT_AND_PATH = String.raw`(?::\d{1,5})?(?:[/?#][!#-;=?-_a-~\p{L}\p{M}\p{N}–]*)?`;

/** An ASCII top-level domain ends where another script starts, as in `example.comです`. */
const ABSOLUTE_URL_PATTERN = new RegExp(
  String.raw`(?<![a-z])(https?://)(?:${HOST_LABEL}\.)*(?:[a-z\d]+(?:-+[a-z\d]+)*|${HOST_LABEL})${PORT_AND_PATH}`,
  'giu',
);
/** Skips handles and email addresses. A capital after the last dot starts a sentence. */
const BARE_URL_PATTERN = new RegExp(
  String.raw`(?<![${LATIN_CHARACTERS}@/_]|[${LATIN_CHARACTERS}][.\-])((?:[${LATIN_CHARACTERS}][${LATIN_CHARACTERS}\-]{0,62}\.)+[a-z]{2,})(?!\.?[${LATIN_CHARACTERS}@])${PORT_AND_PATH}`,
  'gu',
);
const TRAILING_PUNCTUATION_PATTERN = /(?:'s)?[.,;:!?'*~|#([{–]{0,20}$/;

/** Keeps the brackets of `/wiki/Fox_(animal)`, and ends at one that was opened before the link. */
function trimAtUnmatchedBracket(url: string): string {
  let depth = 0;
  for (const { 0: bracket, index } of url.matchAll(/[()[\]{}]/g)) {
    depth += '([{'.includes(bracket) ? 1 : -1;
    if (depth < 0) return url.slice(0, index);
  }
  return url;
}

function buildLinkMatch(match: RegExpExecArray, scheme = ''): LinkMatch {
  const text = trimAtUnmatchedBracket(match[0]).replace(TRAILING_PUNCTUATION_PATTERN, '');
  const uri = `${scheme.toLowerCase() || 'https://'}${text.slice(scheme.length)}`;
  return { index: match.index, text, uri };
}

/** Finds HTTP(S) URLs, and bare domains that have a real top-level domain. Matches can overlap. */
export function findLinks(text: string): LinkMatch[] {
  const absoluteLinks = [...text.matchAll(ABSOLUTE_URL_PATTERN)].map((match) =>
    buildLinkMatch(match, match[1]),
  );
  const bareLinks = [...text.matchAll(BARE_URL_PATTERN)]
    .filter(([, hostname = '']) => isLink(hostname, 'url'))
    .map((match) => buildLinkMatch(match));
  return [...absoluteLinks, ...bareLinks];
}
