import type { ReactNode } from 'react';

import { HomeScreen } from '@/features/feed/HomeScreen';
import { ListOrPlaceholder } from '@/features/shell/ListOrPlaceholder';

export default function HomeRoute(): ReactNode {
  return (
    <ListOrPlaceholder
      icon="reader-outline"
      title="Pick a post"
      message="Its thread opens here, and you keep your place in the feed."
    >
      <HomeScreen />
    </ListOrPlaceholder>
  );
}
