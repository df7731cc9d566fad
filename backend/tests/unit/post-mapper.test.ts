import { describe, expect, it } from 'vitest';

import { mapPost } from '../../src/modules/post/post.mapper.js';
import { postSchema } from '../../src/modules/post/post.validation.js';
import {
  buildExternalEmbed,
  buildImagesEmbed,
  buildModeration,
  buildPostView,
  buildProfileView,
  buildQuoteEmbed,
  buildRecordEmbed,
  INDEXED_AT,
} from '../support/views.js';

const moderation = buildModeration();

function mapValidPost(fields) {
  return postSchema.parse(mapPost(buildPostView(fields), moderation));
}

function mapEmbed(embed) {
  return mapValidPost({ embed }).embed;
}

describe('a post', () => {
  it.each([
    ['2027-01-02T10:00:00+02:00', '2027-01-02T08:00:00.000Z'],
    ['2027-01-02T13:00:00Z', INDEXED_AT],
    ['0000-01-01T00:00:00+02:00', INDEXED_AT],
    ['yesterday', INDEXED_AT],
    [undefined, INDEXED_AT],
  ])('maps createdAt %s to %s', (createdAt, expected) => {
    expect(mapValidPost({ record: { createdAt } }).createdAt).toBe(expected);
  });

  it('is marked as edited', () => {
    expect(mapValidPost({ editedAt: INDEXED_AT }).isEdited).toBe(true);
  });

  it("keeps text above the lexicon's limit", () => {
    expect(mapValidPost({ record: { text: 'a'.repeat(1000) } }).text).toHaveLength(1000);
  });

  it('ignores malformed optional fields', () => {
    const record = { langs: 'en', facets: 3, reply: {}, tags: [null] };

    expect(mapValidPost({ record })).toMatchObject({ text: 'Hello', langs: [] });
  });

  it('is omitted if its text is not a string', () => {
    expect(mapPost(buildPostView({ record: { text: 7 } }), moderation)).toBeUndefined();
  });

  it('gets a placeholder for the video of an unindexed post', () => {
    const record = { embed: { $type: 'app.bsky.embed.video' } };

    expect(mapValidPost({ record, viewer: undefined })).toMatchObject({
      embedType: 'video',
      embed: { media: { type: 'unknown' } },
    });
  });
});

describe('media', () => {
  it.each([
    [{ width: 300, height: 200 }, 1.5],
    [undefined, undefined],
  ])('maps the image size %j to the ratio %s', (aspectRatio, expected) => {
    expect(mapEmbed(buildImagesEmbed({ aspectRatio })).media.images[0].aspectRatio).toBe(expected);
  });

  it('maps the 20 images of a gallery and skips an unknown item', () => {
    const image = {
      $type: 'app.bsky.embed.gallery#viewImage',
      thumbnail: 'https://cdn.test/thumb',
      fullsize: 'https://cdn.test/full',
      alt: 'A fern',
      aspectRatio: { width: 1, height: 2 },
    };
    const items = [...Array(20).fill(image), { $type: 'app.bsky.embed.gallery#viewAudio' }];

    const { media } = mapEmbed({ $type: 'app.bsky.embed.gallery#view', items });

    expect(media.images).toHaveLength(20);
    expect(media.images[0]).toEqual({
      thumbnailUrl: image.thumbnail,
      fullsizeUrl: image.fullsize,
      alt: 'A fern',
      aspectRatio: 0.5,
    });
  });

  it.each([
    ['gif', true],
    [undefined, false],
  ])('maps a video with the presentation %s', (presentation, isGif) => {
    const playlist = 'https://video.test/playlist.m3u8';

    const { media } = mapEmbed({ $type: 'app.bsky.embed.video#view', playlist, presentation });

    expect(media).toEqual({ type: 'video', videoUrl: playlist, isGif, alt: '' });
  });

  it.each([
    [
      'https://media.tenor.com/abcAAAAC/cat.gif?hh=100&ww=200',
      'https://media.tenor.com/abcAAAP1/cat.mp4',
    ],
    [
      'https://static.klipy.com/ii/a/b/cat.gif?hh=100&ww=200&mp4=slug',
      'https://static.klipy.com/ii/a/b/slug.mp4',
    ],
  ])('maps %s to a GIF', (uri, videoUrl) => {
    const { media } = mapEmbed(buildExternalEmbed({ uri, description: 'Alt: A cat' }));

    expect(media).toEqual({ type: 'video', videoUrl, isGif: true, alt: 'A cat', aspectRatio: 2 });
  });

  it.each([
    ['https://example.com/abcAAAAC/cat.gif', 'link'],
    ['https://static.klipy.com/ii/a/b/cat.gif', 'link'],
    ['javascript:alert(1)', 'unknown'],
  ])('maps a card for %s to the type %s', (uri, type) => {
    expect(mapEmbed(buildExternalEmbed({ uri })).media.type).toBe(type);
  });

  it('maps an unknown type to a placeholder', () => {
    expect(mapEmbed({ $type: 'app.bsky.embed.poll#view' })).toEqual({ media: { type: 'unknown' } });
  });
});

describe('an embedded record', () => {
  it('maps a quote, its media and the media beside it', () => {
    const embed = mapEmbed({
      $type: 'app.bsky.embed.recordWithMedia#view',
      record: buildQuoteEmbed({ record: { text: 'Quoted' }, embeds: [buildImagesEmbed()] }),
      media: buildExternalEmbed(),
    });

    expect(embed).toMatchObject({
      media: { type: 'link' },
      record: { type: 'quote', post: { text: 'Quoted', embed: { media: { type: 'images' } } } },
    });
  });

  it.each([
    ['app.bsky.embed.record#viewNotFound', { type: 'unavailable', reason: 'deleted' }],
    ['app.bsky.embed.record#viewBlocked', { type: 'unavailable', reason: 'blocked' }],
    ['app.bsky.embed.record#viewDetached', { type: 'unavailable', reason: 'detached' }],
    ['app.bsky.labeler.defs#labelerView', { type: 'unknown' }],
  ])('maps %s to a placeholder', ($type, expected) => {
    expect(mapEmbed(buildRecordEmbed({ $type })).record).toEqual(expected);
  });

  it.each([
    ['feed', { $type: 'app.bsky.feed.defs#generatorView', displayName: 'Ferns' }],
    ['list', { $type: 'app.bsky.graph.defs#listView', name: 'Ferns' }],
    [
      'starterPack',
      { $type: 'app.bsky.graph.defs#starterPackViewBasic', record: { name: 'Ferns' } },
    ],
  ])('maps a %s card', (kind, fields) => {
    const view = { uri: 'at://did:plc:mira', creator: buildProfileView(), ...fields };

    expect(mapEmbed(buildRecordEmbed(view)).record).toMatchObject({
      type: 'collection',
      kind,
      name: 'Ferns',
      creator: { handle: 'mira.test' },
    });
  });
});
