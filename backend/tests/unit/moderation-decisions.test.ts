import { describe, expect, it } from 'vitest';

import { mapActor, mapActorSummaries } from '../../src/modules/actor/actor.mapper.js';
import { mapPost } from '../../src/modules/post/post.mapper.js';
import {
  buildExternalEmbed,
  buildLabel,
  buildModeration,
  buildMutedWordPreference,
  buildPostView,
  buildPreference,
  buildProfileView,
  buildQuoteEmbed,
  LABELER_DID,
  VIEWER_DID,
} from '../support/views.js';

const BLOCKING = { blocking: `at://${VIEWER_DID}/app.bsky.graph.block/3kaaa` };
const ADULT_CONTENT_ON = buildPreference('adultContentPref', { enabled: true });
const defaultModeration = buildModeration();

describe('blocks, mutes and hidden posts', () => {
  const mutedView = buildPostView({ author: { viewer: { muted: true } } });
  const hiddenView = buildPostView({ rkey: '3khidden' });
  const moderation = buildModeration([
    buildPreference('hiddenPostsPref', { items: [hiddenView.uri] }),
  ]);
  const cases = [
    ['mutedAccount', mutedView],
    ['hiddenPost', hiddenView],
  ];

  it.each([BLOCKING, { blockedBy: true }])('omits a post from a direct view for %j', (viewer) => {
    expect(mapPost(buildPostView({ author: { viewer } }), moderation, 'direct')).toBeUndefined();
  });

  it.each(cases)('omits a post from a list for %s', (_reason, view) => {
    expect(mapPost(view, moderation)).toBeUndefined();
  });

  it.each(cases)('collapses a post in a direct view for %s', (reason, view) => {
    expect(mapPost(view, moderation, 'direct').moderation).toEqual({ action: 'collapse', reason });
  });

  it.each([
    [{ author: { viewer: BLOCKING } }, 'blocked'],
    [{ author: { viewer: { muted: true } } }, 'moderated'],
    [{ labels: [buildLabel('porn')] }, 'moderated'],
  ])('replaces a quote with %j by a placeholder', (quoteFields, reason) => {
    const post = mapPost(buildPostView({ embed: buildQuoteEmbed(quoteFields) }), moderation);

    expect(post.embed.record).toEqual({ type: 'unavailable', reason });
  });
});

describe('labels', () => {
  const spoilerLabeler = {
    creator: { did: LABELER_DID },
    policies: {
      labelValueDefinitions: [
        {
          identifier: 'spoiler',
          severity: 'alert',
          blurs: 'content',
          locales: [{ lang: 'en', name: 'Spoiler', description: '' }],
        },
      ],
    },
  };

  function mapLabeledPost(label, preferences) {
    return mapPost(
      buildPostView({ labels: [label] }),
      buildModeration(preferences, [spoilerLabeler]),
    );
  }

  function buildSpoilerPreference(visibility) {
    return buildPreference('contentLabelPref', {
      labelerDid: LABELER_DID,
      label: 'spoiler',
      visibility,
    });
  }

  it.each(['porn', 'sexual', 'graphic-media', '!hide'])('omits %s by default', (value) => {
    expect(mapLabeledPost(buildLabel(value))).toBeUndefined();
  });

  it('applies a self-label', () => {
    expect(mapLabeledPost(buildLabel('porn', { src: 'did:plc:mira' }))).toBeUndefined();
  });

  it('applies the label of a link card', () => {
    const embed = buildExternalEmbed({ labels: [buildLabel('porn')] });

    expect(mapPost(buildPostView({ embed }), defaultModeration)).toBeUndefined();
  });

  it('ignores an adult label preference while adult content is off', () => {
    const preference = buildPreference('contentLabelPref', { label: 'porn', visibility: 'ignore' });

    expect(mapLabeledPost(buildLabel('porn'), [preference])).toBeUndefined();
  });

  it('blurs media that is set to warn', () => {
    expect(mapLabeledPost(buildLabel('graphic-media'), [ADULT_CONTENT_ON]).moderation).toEqual({
      action: 'blurMedia',
      reason: 'label',
      labelName: 'Graphic media',
    });
  });

  it("collapses a post under the name from the labeler's definition", () => {
    expect(mapLabeledPost(buildLabel('spoiler')).moderation).toEqual({
      action: 'collapse',
      reason: 'label',
      labelName: 'Spoiler',
    });
  });

  it.each(['ignore', 'show'])('shows a post whose label is set to %s', (visibility) => {
    const post = mapLabeledPost(buildLabel('spoiler'), [buildSpoilerPreference(visibility)]);

    expect(post.moderation).toBeUndefined();
  });

  it('omits a post whose label is set to hide', () => {
    expect(mapLabeledPost(buildLabel('spoiler'), [buildSpoilerPreference('hide')])).toBeUndefined();
  });

  it('ignores a labeler that the account does not subscribe to', () => {
    const post = mapLabeledPost(buildLabel('!hide', { src: 'did:plc:other' }));

    expect(post.moderation).toBeUndefined();
  });

  it('names the label when a muted word collapses a post with labeled media', () => {
    const preferences = [ADULT_CONTENT_ON, buildMutedWordPreference('hello')];

    expect(mapLabeledPost(buildLabel('graphic-media'), preferences).moderation).toEqual({
      action: 'collapse',
      reason: 'label',
      labelName: 'Graphic media',
    });
  });
});

describe('people', () => {
  it('lists muted accounts, but not blocked or hidden ones', () => {
    const views = [
      buildProfileView({ handle: 'muted.test', viewer: { muted: true } }),
      buildProfileView({ handle: 'blocked.test', viewer: BLOCKING }),
      buildProfileView({ handle: 'hidden.test', labels: [buildLabel('!hide')] }),
    ];

    expect(mapActorSummaries(views, defaultModeration)).toMatchObject([
      { handle: 'muted.test', relationship: { isMuted: true } },
    ]);
  });

  it('omits a labeled avatar', () => {
    const view = buildProfileView({ avatar: 'https://cdn.test/a', labels: [buildLabel('porn')] });

    expect(mapActor(view, defaultModeration).avatarUrl).toBeUndefined();
  });

  it.each([
    ['Pim\u202E', 'Pim'],
    [' Two\nlines ', 'Two lines'],
    ['\u200B \u3164', 'mira.test'],
    [undefined, 'mira.test'],
  ])('shows the display name %j as %j', (displayName, expected) => {
    expect(mapActor(buildProfileView({ displayName }), defaultModeration).displayName).toBe(
      expected,
    );
  });
});
