import type { LegendListRef } from '@legendapp/list/react-native';
import { useRef, useState } from 'react';
import type { RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, ViewStyle } from 'react-native';

import { BANNER_ASPECT_RATIO } from '../header/ProfileBanner';
import { TOP_BAR_HEIGHT_PT } from '../ProfileFrame';
import { useStatusBarOverlap } from '../useStatusBarOverlap';

interface CollapsingHeader {
  isBannerHidden: boolean;
  areTabsPinned: boolean;
  /** For the view that holds everything above the tabs. */
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  listProps: {
    onLayout: (event: LayoutChangeEvent) => void;
    onScroll: (event: { nativeEvent: NativeScrollEvent }) => void;
    contentContainerStyle: ViewStyle;
    progressViewOffset: number;
  };
  /** Scrolls to the first row without moving the tabs, however short the next tab's content is. */
  prepareTabChange: () => void;
}

export function useCollapsingHeader(listRef: RefObject<LegendListRef | null>): CollapsingHeader {
  const statusBarOverlap = useStatusBarOverlap();
  const scrollOffsetRef = useRef(0);
  const [listSize, setListSize] = useState({ width: 0, height: 0 });
  const [headerHeight, setHeaderHeight] = useState(Infinity);
  const [minScrollRange, setMinScrollRange] = useState(0);
  const [isBannerHidden, setIsBannerHidden] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);

  const bannerOffset = listSize.width / BANNER_ASPECT_RATIO - TOP_BAR_HEIGHT_PT;
  const pinOffset = Math.round(headerHeight - statusBarOverlap - TOP_BAR_HEIGHT_PT);

  function handleScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }): void {
    const offset = Math.round(nativeEvent.contentOffset.y);
    scrollOffsetRef.current = Math.max(0, offset);
    setIsBannerHidden(offset > Math.max(0, bannerOffset));
    setAreTabsPinned(offset >= pinOffset);
  }

  function prepareTabChange(): void {
    const offset = Math.min(scrollOffsetRef.current, pinOffset);
    setMinScrollRange(offset);
    void listRef.current?.scrollToOffset({ offset, animated: false });
  }

  return {
    isBannerHidden,
    areTabsPinned,
    onHeaderLayout: (event) => setHeaderHeight(event.nativeEvent.layout.height),
    listProps: {
      onLayout: (event) => setListSize(event.nativeEvent.layout),
      onScroll: handleScroll,
      // `touchAction` leaves horizontal touches to the tab swipe, which a browser would cancel.
      contentContainerStyle: { minHeight: listSize.height + minScrollRange, touchAction: 'pan-y' },
      progressViewOffset: statusBarOverlap,
    },
    prepareTabChange,
  };
}
