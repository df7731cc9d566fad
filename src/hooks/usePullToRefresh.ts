import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

import { recheckConnectivity } from '@/api/connectivity';
import { showErrorToast } from '@/components/toast';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns list props whose spinner shows for the user's pull only, not for background fetches. */
export function usePullToRefresh(refresh: () => Promise<{ error: Error | null }>): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    if (!onlineManager.isOnline()) {
      recheckConnectivity();
      return;
    }
    setIsRefreshing(true);
    const { error } = await refresh();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  return { refreshing: isRefreshing, onRefresh: () => void handleRefresh() };
}
