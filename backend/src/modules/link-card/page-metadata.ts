import scrapeOpenGraph from 'open-graph-scraper';

const MAX_TAG_COUNT = 300;
const MAX_TEXT_LENGTH = 1000;
const METADATA_TAG_PATTERN =
  /<meta\s(?:"[^"]{0,5000}"|'[^']{0,5000}'|[^<>"']){1,300}>|<title\b[^<>]*>[^<]*<\/title>/gi;
const CHARSET_PATTERN = /charset=["']?([\w-]+)/i;

interface PageMetadata {
  title: string;
  description: string;
  /** As written in the page, so possibly relative. */
  imageUrl: string | undefined;
}

/** Building the DOM of a whole page would block the event loop for as long as its author likes. */
function extractMetadataTags(html: string): string {
  return (html.match(METADATA_TAG_PATTERN) ?? []).slice(0, MAX_TAG_COUNT).join('');
}

function cleanText(text = ''): string {
  return Array.from(text.replaceAll(/\s+/g, ' ').trim()).slice(0, MAX_TEXT_LENGTH).join('');
}

/** Reads the Open Graph tags of an HTML page, or else its Twitter tags, title and description. */
export async function parsePageMetadata(bytes: Buffer, contentType: string): Promise<PageMetadata> {
  // Latin-1 maps each byte to one character, so the tags can be decoded once their charset is known.
  const tags = extractMetadataTags(bytes.toString('latin1'));
  const charset = CHARSET_PATTERN.exec(`${contentType} ${tags}`)?.[1];
  const decodedTags = new TextDecoder(charset).decode(Buffer.from(tags, 'latin1'));
  const { result } = await scrapeOpenGraph({ html: `<head>${decodedTags}</head>` });

  return {
    title: cleanText(result.ogTitle ?? result.twitterTitle),
    description: cleanText(result.ogDescription ?? result.twitterDescription),
    imageUrl: result.ogImage?.[0]?.url ?? result.twitterImage?.[0]?.url,
  };
}
