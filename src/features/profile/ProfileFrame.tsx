import { router } from 'expo-router';
import { createContext, use } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Profile } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { navigateBack } from '@/navigation/navigateBack';

import { ProfileMenuButton } from './ProfileMenuButton';
import { useStatusBarOverlap } from './useStatusBarOverlap';

export const TOP_BAR_HEIGHT_PT = 56;

/** True for the Profile tab's first screen, which has no Back button. */
export const TabRootContext = createContext(false);

interface ProfileFrameProps {
  profile?: Profile;
  /** True once the banner has scrolled away, which gives the bar a background and a title. */
  isBannerHidden?: boolean;
  pinnedTabs?: ReactNode;
  children: ReactNode;
}

function AccountButtons(): ReactNode {
  return (
    <>
      <IconButton
        icon="bookmark-outline"
        label="Saved posts"
        onPress={() => router.push('/saved')}
      />
      <IconButton
        icon="document-text-outline"
        label="Drafts"
        onPress={() => router.push('/drafts')}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.push('/settings')}
      />
    </>
  );
}

/** A screen whose top bar floats over its content. */
export function ProfileFrame({
  profile,
  isBannerHidden = false,
  pinnedTabs,
  children,
}: ProfileFrameProps): ReactNode {
  const isTabRoot = use(TabRootContext);
  const statusBarOverlap = useStatusBarOverlap();

  return (
    <Screen edges={statusBarOverlap > 0 ? [] : ['top']}>
      <View
        pointerEvents={isBannerHidden ? 'auto' : 'box-none'}
        className={`absolute inset-x-0 top-0 z-10 ${isBannerHidden ? 'bg-background' : ''}`}
        style={{ paddingTop: statusBarOverlap }}
      >
        <View
          pointerEvents="box-none"
          className="flex-row items-center gap-1.5 px-3.5"
          style={{ minHeight: TOP_BAR_HEIGHT_PT }}
        >
          {!isTabRoot && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
          <View pointerEvents="none" className="flex-1 items-start px-0.5">
            {isBannerHidden && (
              <Text variant="heading" numberOfLines={1}>
                {profile?.displayName}
              </Text>
            )}
          </View>
          {isTabRoot ? <AccountButtons /> : profile && <ProfileMenuButton profile={profile} />}
        </View>
        {pinnedTabs}
      </View>
      {children}
    </Screen>
  );
}
