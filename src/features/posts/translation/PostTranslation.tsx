import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';

import { getTranslationHeading } from './describeTranslation';
import { translatePost } from './translatePost';
import { usePostContext } from '../actions/usePostContext';
import { setTranslation } from '../state/viewState';
import type { TranslationState } from '../state/viewState';

interface PostTranslationProps {
  post: Post;
  /** Undefined until the user asks for a translation. */
  translation: TranslationState | undefined;
}

export function PostTranslation({ post, translation }: PostTranslationProps): ReactNode {
  const context = usePostContext();
  const translateButton = (
    <Button
      label={translation ? 'Try again' : 'Translate'}
      icon={translation ? 'refresh' : 'language-outline'}
      variant="link"
      size="inline"
      onPress={() => void translatePost(context, post)}
      className="-my-3 self-start"
    />
  );
  if (!translation) return translateButton;

  return (
    <View className="gap-1 rounded-card border border-border bg-background px-3 py-2">
      <View className="flex-row items-center gap-1.5">
        {translation.status === 'loading' ? (
          <Spinner />
        ) : (
          <Icon name="language-outline" size={17} tone="muted" />
        )}
        <Text variant="caption" tone="muted" className="flex-1">
          {getTranslationHeading(translation)}
        </Text>
        <Button
          label="Hide"
          aria-label="Hide translation"
          variant="link"
          size="inline"
          onPress={() => setTranslation(context.scope.did, post.uri, undefined)}
          className="-my-3 -mr-1"
        />
      </View>
      {translation.status === 'translated' && <Text>{translation.text}</Text>}
      {translation.status === 'failed' && translateButton}
    </View>
  );
}
