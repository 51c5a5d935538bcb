import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

type InitialScroll = { scrollViewRef: RefObject<ScrollView | null>; scrollOnce: (offset: number) => void };

/** For a start position that is known only after layout. Later layouts leave the user's position alone. */
export function useInitialScroll(): InitialScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollOnce(offset: number): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
  }

  return { scrollViewRef, scrollOnce };
}
