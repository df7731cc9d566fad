import { router } from 'expo-router';

import type { TextSegment } from '@/api/generated/types.gen';
import { openLink } from '@/navigation/openLink';
import { getHashtagRoute } from '@/navigation/routes';

import { openProfile } from './openProfile';

export function openSegment(segment: Exclude<TextSegment, { type: 'text' }>): void {
  if (segment.type === 'link') void openLink(segment.uri, segment.text);
  else if (segment.type === 'tag') router.push(getHashtagRoute(segment.tag));
  else openProfile(segment.did ?? segment.text.replace(/^@/, ''));
}
