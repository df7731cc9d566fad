import type { MediaEmbed } from '../post/media-embed.validation.js';
import type { Post, PostContent, RecordEmbed } from '../post/post.validation.js';
import {
  buildLinkCard,
  buildWebUrl,
  formatPageTime,
  mapTextRuns,
} from '../static-page/page-post.js';
import type { PageEntry, PageImage, PagePost } from '../static-page/page-post.js';

const UNAVAILABLE_ENTRY = { notice: "This post has been deleted or isn't public." };

/** Returns the path of the archive's copy of the image at `url`, if there is one. */
export type ImagePathResolver = (
  url: string,
  kind: 'avatar' | 'media',
) => Promise<string | undefined>;

type ArchivedPost = PostContent & Pick<Post, 'embed'>;

function mapMediaCard(media: MediaEmbed | undefined, postUrl: string): PagePost['card'] {
  if (!media || media.type === 'images') return undefined;
  if (media.type === 'link') return buildLinkCard(media);
  const caption = 'Open the original post on Bluesky';
  if (media.type === 'unknown') return { href: postUrl, title: 'Attachment', caption };
  return { href: postUrl, title: media.isGif ? 'GIF' : 'Video', caption };
}

function mapImages(
  media: MediaEmbed | undefined,
  resolvePath: ImagePathResolver,
): Promise<PageImage[]> {
  const images = media?.type === 'images' ? [...media.images] : [];
  if (media?.type === 'video' && media.thumbnailUrl) {
    images.push({ ...media, thumbnailUrl: media.thumbnailUrl, fullsizeUrl: media.thumbnailUrl });
  }
  return Promise.all(
    images.map(async ({ fullsizeUrl, alt, aspectRatio }) => ({
      path: await resolvePath(fullsizeUrl, 'media'),
      alt,
      aspectRatio,
    })),
  );
}

async function mapRecord(
  record: RecordEmbed,
  resolvePath: ImagePathResolver,
  labelName: string | undefined,
): Promise<PageEntry> {
  if (record.type === 'quote') return mapPageEntry(record.post, resolvePath, labelName);
  if (record.type === 'collection') {
    return { notice: `${record.name}, by @${record.creator.handle}` };
  }
  return UNAVAILABLE_ENTRY;
}

/** `quotingLabelName` is the label on the media of a quoting post, which covers the quote's too. */
export async function mapPageEntry(
  post: ArchivedPost | undefined,
  resolvePath: ImagePathResolver,
  quotingLabelName?: string,
): Promise<PageEntry> {
  if (!post) return UNAVAILABLE_ENTRY;
  const { author, embed, moderation } = post;
  if (moderation?.action === 'collapse')
    return { notice: `Post left out: ${moderation.labelName}` };

  const labelName = moderation?.labelName ?? quotingLabelName;
  const media = labelName === undefined ? embed.media : undefined;
  const href = buildWebUrl(post.uri);
  const [avatarPath, images, quote] = await Promise.all([
    author.avatarUrl && resolvePath(author.avatarUrl, 'avatar'),
    mapImages(media, resolvePath),
    embed.record && mapRecord(embed.record, resolvePath, labelName),
  ]);

  return {
    post: {
      authorName: author.displayName,
      handle: author.handle,
      avatarPath,
      href,
      time: formatPageTime(new Date(post.createdAt)),
      textRuns: mapTextRuns(post.segments),
      images,
      card: mapMediaCard(media, href),
      mediaNotice: embed.media && !media ? `Media left out: ${labelName}` : undefined,
      quote,
    },
  };
}
