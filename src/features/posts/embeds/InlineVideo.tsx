import { useIsFocused } from 'expo-router';
import { use, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { VideoEmbed } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Image } from '@/components/Image';
import { Pressable } from '@/components/Pressable';

import { openVideoViewer } from '../openMediaViewer';
import { LoopingPlayer } from './LoopingPlayer';
import { MediaBadge } from './MediaBadge';
import { ActivePageContext, PlayingPostsContext } from './videoVisibility';

interface InlineVideoProps {
  video: VideoEmbed;
  cardUri: string | undefined;
}

/** A poster, with a player only while it plays. A tap opens a video, and pauses or starts a GIF. */
export function InlineVideo({ video, cardUri }: InlineVideoProps): ReactNode {
  const playingPostUris = use(PlayingPostsContext);
  const isPageActive = use(ActivePageContext);
  const isScreenFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [isStartedByUser, setIsStartedByUser] = useState<boolean>();

  const shouldAutoplay = !isMotionReduced && playingPostUris.some((uri) => uri === cardUri);
  const isPlaying = isScreenFocused && isPageActive && (isStartedByUser ?? shouldAutoplay);
  const gifLabel = isPlaying ? 'Pause GIF' : 'Play GIF';

  return (
    <Pressable
      aria-label={video.isGif ? gifLabel : 'Play video'}
      onPress={() => (video.isGif ? setIsStartedByUser(!isPlaying) : openVideoViewer(video))}
      className="flex-1 items-center justify-center bg-control"
    >
      {video.thumbnailUrl && <Image uri={video.thumbnailUrl} alt={video.alt} />}
      {isPlaying ? (
        <LoopingPlayer videoUrl={video.videoUrl} />
      ) : (
        <View className="h-14 w-14 items-center justify-center rounded-full bg-scrim pl-1">
          <Icon name="play" size={26} tone="onMedia" />
        </View>
      )}
      {video.isGif && <MediaBadge label="GIF" />}
      {isPlaying && !video.isGif && (
        <View className="absolute bottom-2 right-2 rounded-full bg-scrim p-1.5">
          <Icon name="volume-mute" size={17} tone="onMedia" />
        </View>
      )}
    </Pressable>
  );
}
