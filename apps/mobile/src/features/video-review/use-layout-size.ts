import type { Size } from '@tutor/domain';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size, which is zero before its first layout, and the view's `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [size, ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })];
}
