import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { APP_MARK_SHAPES } from './app-mark-shapes';
import { LIGHT_COLORS } from './theme';

/** The app icon. It has the same colours in both themes. */
export function AppMark({ size = 64 }: { size?: number }): ReactElement {
  const { strokePath, strokeWidth, ball } = APP_MARK_SHAPES;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={LIGHT_COLORS.primary} />
        <Path
          d={strokePath}
          fill="none"
          stroke={LIGHT_COLORS.onPrimary}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle {...ball} fill={LIGHT_COLORS.annotation} />
      </Svg>
    </View>
  );
}
