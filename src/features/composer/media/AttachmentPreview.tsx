import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Image } from '@/components/Image';
import { useServices } from '@/services/DeviceServices';
import type { MediaAttachment } from '@/storage/draftsSchema';

interface AttachmentPreviewProps {
  attachment: MediaAttachment;
  contentFit?: 'cover' | 'contain';
  /** Gives the size and the corners. */
  className: string;
}

export function AttachmentPreview({
  attachment,
  contentFit = 'cover',
  className,
}: AttachmentPreviewProps): ReactNode {
  const { draftFiles } = useServices();
  const isMotionReduced = useReducedMotion();
  const isVideo = attachment.kind === 'video';
  const fileName = isVideo ? attachment.thumbnailFileName : attachment.fileName;
  const { data: uri } = useQuery({
    queryKey: ['draftFileUri', fileName],
    queryFn: async () => (fileName && (await draftFiles.findFileUri(fileName))) ?? null,
    networkMode: 'always',
    staleTime: 'static',
  });

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-control ${className}`}
    >
      {uri ? (
        <Image uri={uri} contentFit={contentFit} cachePolicy="memory" autoplay={!isMotionReduced} />
      ) : null}
      {isVideo && (
        <View className="h-8 w-8 items-center justify-center rounded-full bg-scrim pl-0.5">
          <Icon name="play" size={16} tone="onMedia" />
        </View>
      )}
    </View>
  );
}
