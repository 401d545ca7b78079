import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The distance kept between the top of the viewport and the spoken paragraph. */
const TOP_MARGIN = 160;

/** Scrolls to each paragraph as it is spoken. A drag suspends this until `resumeFollowing`. */
export function useFollowScroll(spokenIndex: number) {
  const scrollRef = useRef<ScrollView>(null);
  const textOffset = useRef(0);
  const paragraphOffsets = useRef<number[]>([]);
  const isFollowing = useRef(true);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const paragraphOffset = paragraphOffsets.current[spokenIndex];
    if (paragraphOffset === undefined || !isFollowing.current) return;
    const y = Math.max(textOffset.current + paragraphOffset - TOP_MARGIN, 0);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [spokenIndex, isMotionReduced]);

  return {
    scrollRef,
    recordTextLayout: (event: LayoutChangeEvent) => {
      textOffset.current = event.nativeEvent.layout.y;
    },
    recordParagraphLayout: (index: number, offsetY: number) => {
      paragraphOffsets.current[index] = offsetY;
    },
    suspendFollowing: () => {
      isFollowing.current = false;
    },
    resumeFollowing: () => {
      isFollowing.current = true;
    },
  };
}
