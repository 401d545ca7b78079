import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getFollowOffset } from './briefs.rules';

/** Keeps the spoken paragraph in view. A drag suspends this until `resumeFollowing`. */
export function useFollowScroll(spokenIndex: number) {
  const scrollRef = useRef<ScrollView>(null);
  const viewport = useRef({ y: 0, height: 0 });
  const textOffset = useRef(0);
  const paragraphLayouts = useRef<LayoutRectangle[]>([]);
  const isFollowing = useRef(true);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const layout = paragraphLayouts.current[spokenIndex];
    if (layout === undefined || !isFollowing.current) return;
    const y = getFollowOffset({ ...layout, y: textOffset.current + layout.y }, viewport.current);
    if (y !== null) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [spokenIndex, isMotionReduced]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onLayout: (event) => {
      viewport.current.height = event.nativeEvent.layout.height;
    },
    onScroll: (event) => {
      viewport.current.y = event.nativeEvent.contentOffset.y;
    },
    onScrollBeginDrag: () => {
      isFollowing.current = false;
    },
  };

  return {
    scrollRef,
    scrollProps,
    recordTextLayout: (event: LayoutChangeEvent) => {
      textOffset.current = event.nativeEvent.layout.y;
    },
    recordParagraphLayout: (index: number, layout: LayoutRectangle) => {
      paragraphLayouts.current[index] = layout;
    },
    resumeFollowing: () => {
      isFollowing.current = true;
    },
  };
}
