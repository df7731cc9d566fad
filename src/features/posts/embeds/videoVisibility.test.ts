import { buildPost } from '@/testing/fixtures';

import { selectPlayingPostUris } from './videoVisibility';

function buildVideoPost(uri, isGif = false) {
  return buildPost({ uri, embed: { media: { type: 'video', videoUrl: uri, alt: '', isGif } } });
}

it('plays only the topmost video', () => {
  const posts = [buildPost(), buildVideoPost('first'), buildVideoPost('second')];

  expect(selectPlayingPostUris(posts)).toEqual(['first']);
});

it('plays every GIF beside the video', () => {
  const posts = [
    buildVideoPost('gif1', true),
    buildVideoPost('video'),
    buildVideoPost('gif2', true),
  ];

  expect(selectPlayingPostUris(posts)).toEqual(['gif1', 'video', 'gif2']);
});

it('plays a quoted video', () => {
  const post = buildPost({ embed: { record: { type: 'quote', post: buildVideoPost('quoted') } } });

  expect(selectPlayingPostUris([post])).toEqual([post.uri]);
});
