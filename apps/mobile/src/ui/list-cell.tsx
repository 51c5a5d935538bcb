import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A FlashList cell that drops a layout event which arrives after its removal. FlashList throws on that stale index. */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
