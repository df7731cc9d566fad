import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { VideoEmbed } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';

import { ViewerHeader } from './ViewerHeader';

/** Plays with sound. The system's controls provide scrubbing, captions and full screen. */
export function VideoViewer({ video }: { video: VideoEmbed }): ReactNode {
  const player = useVideoPlayer(video.videoUrl, (newPlayer) => {
    newPlayer.loop = video.isGif;
    newPlayer.muted = video.isGif;
    newPlayer.play();
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStartedRef = useRef(false);

  // The web player ignores play() until its view is mounted. A seek can repeat the event.
  function handleFirstFrame(): void {
    if (!hasStartedRef.current) player.play();
    hasStartedRef.current = true;
  }

  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: 'black' }}>
      <ViewerHeader />
      <View className="flex-1">
        <VideoView
          player={player}
          nativeControls={!video.isGif}
          fullscreenOptions={{ enable: true }}
          contentFit="contain"
          playsInline
          onFirstFrameRender={handleFirstFrame}
          style={{ width: '100%', height: '100%' }}
        />
        {status === 'error' && (
          <View className="absolute inset-0 items-center justify-center gap-4 bg-black px-8">
            <Text role="alert" weight="bold" tone="onMedia" className="text-center">
              {"Couldn't play this video"}
            </Text>
            <Button
              label="Try again"
              onPress={() => void player.replaceAsync(video.videoUrl).catch(showErrorToast)}
            />
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}
