import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppMark, COMPACT_MAX_FONT_SCALE, Row, SPACING, Text } from '../../ui';

export function BrandHeader(): ReactElement {
  return (
    <Row style={styles.header}>
      <AppMark size={30} />
      <Text variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        Tutor Sessions
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 52, paddingHorizontal: SPACING.lg + SPACING.xs } });
