import { describe, expect, it } from 'vitest';

import { mapPost } from '../../src/modules/post/post.mapper.js';
import {
  buildExternalEmbed,
  buildImagesEmbed,
  buildModeration,
  buildMutedWordPreference,
  buildPostView,
  buildQuoteEmbed,
  VIEWER_DID,
} from '../support/views.js';

const COLLAPSED = { action: 'collapse', reason: 'mutedWord' };

function moderatePost(postFields, value, wordFields) {
  const moderation = buildModeration([buildMutedWordPreference(value, wordFields)]);
  return mapPost(buildPostView(postFields), moderation).moderation;
}

describe('word boundaries', () => {
  it.each([
    ['kale', 'soup and/or kale'],
    ['Zorb', "Zorb's speech"],
    ["Zorb's", 'Zorb’s speech'],
    ['art', 'smart ART!'],
    ['art', '今日はartの日'],
    ['кот', 'Мой Кот.'],
    ['猫', '黒猫が好き'],
    ['고양이', '고양이는 귀엽다'],
    ['แมว', 'ฉันรักแมวมาก'],
    ['café', 'cafe\u0301 au lait'],
    ['kale', 'ｋａｌｅ'],
    ['hot dog', 'a hot\ndog'],
    ['❤️', 'I❤you'],
    ['c++', 'I write C++.'],
  ])('matches %j in %j', (value, text) => {
    expect(moderatePost({ record: { text } }, value)).toEqual(COLLAPSED);
  });

  it.each([
    ['art', 'a smart party', 'en'],
    ['art', 'a smart party', 'ja'],
    ['кот', 'который', 'ru'],
    ['caf', 'café', 'fr'],
    ['कम', 'कमी', 'hi'],
    ['قط', 'قطار', 'ar'],
    ['.*', 'anything', 'en'],
    [' ', 'two words', 'en'],
  ])('does not match %j in %j tagged %s', (value, text, language) => {
    expect(moderatePost({ record: { text, langs: [language] } }, value)).toBeUndefined();
  });
});

describe('scope', () => {
  it.each([
    ['a quoted post', { embed: buildQuoteEmbed({ record: { text: 'kale' } }) }],
    ['alt text', { embed: buildImagesEmbed({ alt: 'kale' }) }],
    [
      'quoted alt text',
      { embed: buildQuoteEmbed({ embeds: [buildImagesEmbed({ alt: 'kale' })] }) },
    ],
    ['a link card', { embed: buildExternalEmbed({ title: 'kale' }) }],
    ['a tag outside the text', { record: { tags: ['Kale'] } }],
  ])('matches in %s', (_scope, postFields) => {
    expect(moderatePost(postFields, 'kale')).toEqual(COLLAPSED);
  });

  it("does not match in the viewer's own post", () => {
    const postFields = { author: { did: VIEWER_DID }, record: { text: 'kale' } };

    expect(moderatePost(postFields, 'kale')).toBeUndefined();
  });

  it.each([
    [{ text: 'kale' }, undefined],
    [{ tags: ['kale'] }, COLLAPSED],
  ])('applies a tag-only word to %j as %j', (record, expected) => {
    expect(moderatePost({ record }, 'kale', { targets: ['tag'] })).toEqual(expected);
  });

  it.each([
    ['2000-01-01T00:00:00Z', undefined],
    ['2999-01-01T00:00:00Z', COLLAPSED],
  ])('applies a word that expires at %s as %j', (expiresAt, expected) => {
    expect(moderatePost({ record: { text: 'kale' } }, 'kale', { expiresAt })).toEqual(expected);
  });

  it.each([
    [{ following: `at://${VIEWER_DID}/app.bsky.graph.follow/3kaaa` }, undefined],
    [{}, COLLAPSED],
  ])('applies exclude-following to the relationship %j as %j', (viewer, expected) => {
    const postFields = { author: { viewer }, record: { text: 'kale' } };

    expect(moderatePost(postFields, 'kale', { actorTarget: 'exclude-following' })).toEqual(
      expected,
    );
  });
});
