import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { useLatest } from '@/hooks/useLatest';

import { openProfile } from './actions/openProfile';
import { showPostMenu } from './actions/postMenus';
import { usePostContext } from './actions/usePostContext';
import { PostByline } from './PostByline';
import { isIndented } from './postVariant';
import type { PostVariant } from './postVariant';

const AVATAR_SIZES_PT = { standard: 40, focused: 44, reply: 32 };

interface PostHeaderProps {
  post: Post;
  variant: PostVariant;
  age: string;
  byline: ReactNode;
}

export function PostHeader({ post, variant, age, byline }: PostHeaderProps): ReactNode {
  const context = usePostContext();
  const getPost = useLatest(post);
  const isInline = isIndented(variant);
  const detail = post.isEdited ? `${age} · Edited` : age;

  return (
    <View className={`flex-row items-center justify-between ${isInline ? '-my-2.5' : 'mb-1.5'}`}>
      <Pressable
        role="link"
        onPress={() => openProfile(post.author.did)}
        className="min-h-11 shrink flex-row items-center gap-2.5"
      >
        {!isInline && <Avatar uri={post.author.avatarUrl} size={AVATAR_SIZES_PT[variant]} />}
        {byline ?? (
          <PostByline
            author={post.author}
            detail={variant === 'focused' ? undefined : detail}
            layout={isInline ? 'inline' : 'stacked'}
          />
        )}
      </Pressable>
      <Pressable
        aria-label="Post options"
        onPress={() => showPostMenu(context, getPost())}
        className="-mr-3 h-11 w-11 items-center justify-center"
      >
        <Icon name="ellipsis-horizontal" size={19} tone="muted" />
      </Pressable>
    </View>
  );
}
