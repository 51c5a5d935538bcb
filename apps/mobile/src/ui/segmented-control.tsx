import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TabList } from './tab-list';
import { Text } from './text';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, MIN_TOUCH_SIZE, RADII } from './theme';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <TabList style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.chip, backgroundColor: colors.surfaceVariant },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    minHeight: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: RADII.chip,
  },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.chip - 3,
  },
  selectedThumb: { backgroundColor: colors.surface, boxShadow: `0 1px 2px ${colors.shadow}` },
}));
