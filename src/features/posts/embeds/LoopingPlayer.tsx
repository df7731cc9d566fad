import { useVideoPlayer, VideoView } from 'expo-video';
import type { VideoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppStateChange } from '@/hooks/useAppStateChange';

function configurePlayer(player: VideoPlayer): void {
  player.muted = true;
  player.loop = true;
  player.audioMixingMode = 'mixWithOthers';
  player.keepScreenOnWhilePlaying = false;
  player.play();
}

/** Fills its parent, muted and without controls. Unmounting releases the player. */
export function LoopingPlayer({ videoUrl }: { videoUrl: string }): ReactNode {
  const player = useVideoPlayer(videoUrl, configurePlayer);

  // The system pauses a player in the background and does not resume it.
  useAppStateChange((isForeground) => {
    if (isForeground) player.play();
  });

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="cover"
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android does not clip a SurfaceView to rounded corners.
        surfaceType="textureView"
        // The web player ignores play() until its view is mounted.
        onFirstFrameRender={() => player.play()}
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}
