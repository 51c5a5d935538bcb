import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Button, createThemedStyles, IconButton, RADII, Row, SPACING } from '../../ui';

type PagingControlsProps = {
  unit: 'day' | 'week';
  onMove: (pageCount: number) => void;
  /** Left out while today is visible. */
  onShowToday?: () => void;
};

/** The alternative to swiping, within reach of the thumb. */
export function PagingControls({ unit, onMove, onShowToday }: PagingControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.container}>
      <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onMove(-1)} />
      <IconButton icon={ChevronRight} label={`Next ${unit}`} onPress={() => onMove(1)} />
      {onShowToday && <Button compact variant="text" label="Today" onPress={onShowToday} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    bottom: SPACING.lg + SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px -4px ${colors.shadow}`,
  },
}));
