import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { createThemedStyles, RADII, useAppTheme } from '../../ui';

const CREDIT_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];
const USED_CREDIT_COUNT = 5;

const WEEK_BLOCKS = [
  { x: 12, y: 26, height: 30, colorIndex: 2 },
  { x: 12, y: 62, height: 36, colorIndex: 4 },
  { x: 38, y: 26, height: 20, colorIndex: 1 },
  { x: 38, y: 52, height: 28, colorIndex: 5 },
  { x: 64, y: 36, height: 34, colorIndex: 0 },
  { x: 90, y: 26, height: 26, colorIndex: 3 },
] as const;

/** A week, a video and a completed session on a court. It takes the height that the form leaves free. */
export function SignInIllustration(): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.panel}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 340 340"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" stroke={colors.primary} strokeWidth={1.5} opacity={0.16}>
          <Path d="M0 170h340" />
          <Circle cx={170} cy={170} r={124} />
          <Circle cx={170} cy={170} r={186} />
        </G>
      </Svg>
      <Svg width="100%" height="100%" viewBox="0 0 340 216" style={StyleSheet.absoluteFill}>
        <WeekCard />
        <VideoCard />
        <SessionCard />
      </Svg>
    </View>
  );
}

function WeekCard(): ReactElement {
  const { colors, studentColors } = useAppTheme();
  return (
    <G transform="translate(30 32) rotate(-7)">
      <Rect width={124} height={112} rx={RADII.card} fill={colors.surface} />
      <Path
        d="M18 15h10m16 0h10m16 0h10m16 0h10"
        stroke={colors.outlineVariant}
        strokeWidth={5}
        strokeLinecap="round"
      />
      {WEEK_BLOCKS.map(({ colorIndex, ...frame }) => (
        <G key={colorIndex}>
          <Rect {...frame} width={22} rx={6} fill={studentColors[colorIndex]?.fill} />
          <Rect x={frame.x + 5} y={frame.y + 6} width={12} height={3} rx={1.5} fill={studentColors[colorIndex]?.text} />
        </G>
      ))}
    </G>
  );
}

function VideoCard(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G transform="translate(178 24) rotate(6)" strokeLinecap="round" strokeLinejoin="round" strokeWidth={3}>
      <Rect width={134} height={96} rx={RADII.card} fill={colors.primary} />
      <Circle cx={67} cy={38} r={18} fill={colors.onPrimary} />
      <Path d="M63 32v12l10-6z" fill={colors.primary} stroke={colors.primary} />
      <Path d="M18 73h98" stroke={colors.onPrimary} opacity={0.35} />
      <Path d="M18 73h56" stroke={colors.onPrimary} />
      <Circle cx={74} cy={73} r={5} fill={colors.annotation} />
    </G>
  );
}

function SessionCard(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G transform="translate(62 116)" strokeLinecap="round" strokeLinejoin="round">
      <Rect width={216} height={78} rx={RADII.card} fill={colors.surface} stroke={colors.outlineVariant} />
      <Circle cx={32} cy={30} r={16} fill={colors.infoContainer} />
      <G fill="none" stroke={colors.info} strokeWidth={1.8}>
        <Circle cx={32} cy={26} r={3.6} />
        <Path d="M25.5 37.5c1-6 12-6 13 0" />
      </G>
      <Path d="M61 23h72" stroke={colors.onSurface} strokeWidth={7} />
      <Path d="M60 38h46" stroke={colors.outlineVariant} strokeWidth={6} />
      <Circle cx={186} cy={30} r={14} fill={colors.primary} />
      <Path d="m180 30 4.5 4.5 8-8.5" fill="none" stroke={colors.onPrimary} strokeWidth={2.5} />
      {CREDIT_INDEXES.map((index) => {
        const fill = index < USED_CREDIT_COUNT ? colors.primary : colors.outlineVariant;
        return <Rect key={index} x={16 + index * 23.4} y={58} width={20} height={6} rx={3} fill={fill} />;
      })}
    </G>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 1,
    minHeight: 112,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.primaryContainer,
  },
}));
