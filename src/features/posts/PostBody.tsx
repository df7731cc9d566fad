import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';

import { PostMedia } from './embeds/PostMedia';
import { RecordEmbedView } from './embeds/RecordEmbedView';
import { RichText } from './RichText';
import type { PostViewState } from './state/viewState';
import { PostTranslation } from './translation/PostTranslation';
import { isTranslationOffered } from './translation/translatePost';

interface PostBodyProps {
  post: Post;
  viewState: PostViewState;
  isFocused: boolean;
}

export function PostBody({ post, viewState, isFocused }: PostBodyProps): ReactNode {
  const { media, record } = post.embed;
  const { moderation, translation } = viewState;

  return (
    <View className="gap-2.5">
      <RichText segments={post.segments} variant={isFocused ? 'large' : 'body'} />
      {(translation || isTranslationOffered(post)) && (
        <PostTranslation post={post} translation={translation} />
      )}
      {media && <PostMedia post={post} media={media} moderation={moderation} cardUri={post.uri} />}
      {record && <RecordEmbedView record={record} owner={post} />}
    </View>
  );
}
