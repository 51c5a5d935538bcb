import { formatMoney } from '@tutor/domain';
import type { ReactElement } from 'react';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, RADII, Row, SPACING, Text, Touchable } from '../../ui';
import { useReplica } from '../../workspace';
import { sumAmountsDue } from '../payments/selectors';
import { ACTION_GROUPS, PACKAGE_GROUP_TITLES, type ActionGroup, type PackagesByGroup } from './package-groups';

/** A longer total uses smaller type, so the three tiles stay on one line. */
const MAX_LARGE_TOTAL_LENGTH = 6;

type ActionGroupFilterProps = {
  packagesByGroup: PackagesByGroup;
  selectedGroup: ActionGroup | null;
  onChange: (group: ActionGroup | null) => void;
};

/** One tile per action group, with its total. A tile narrows the list to its group until it is pressed again. */
export function ActionGroupFilter({ packagesByGroup, selectedGroup, onChange }: ActionGroupFilterProps): ReactElement {
  const styles = useStyles();
  const amountsDue = sumAmountsDue(useReplica(), packagesByGroup.unpaid);

  function listTotalTexts(group: ActionGroup): string[] {
    if (group !== 'unpaid' || amountsDue.length === 0) return [String(packagesByGroup[group].length)];
    return amountsDue.map(({ amount, currency }) => formatMoney(amount, currency));
  }

  return (
    <Row wrap align="stretch">
      {ACTION_GROUPS.map((group) => {
        const isSelected = group === selectedGroup;
        const totalTexts = listTotalTexts(group);
        return (
          <Touchable
            key={group}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${PACKAGE_GROUP_TITLES[group]}, ${totalTexts.join(' and ')}`}
            onPress={() => onChange(isSelected ? null : group)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Text variant="secondaryStrong" color="onSurfaceVariant" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {PACKAGE_GROUP_TITLES[group]}
            </Text>
            <Text
              variant={totalTexts.join('').length > MAX_LARGE_TOTAL_LENGTH ? 'rowTitle' : 'title'}
              color={packagesByGroup[group].length > 0 ? 'warning' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {totalTexts.join('\n')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    gap: SPACING.xxs,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.warning, backgroundColor: colors.warningContainer },
}));
