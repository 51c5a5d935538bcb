import { getPackageStatus, type LocalDate, type PackageStatus, type Session, type SessionPackage } from '@tutor/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, COMPACT_MAX_FONT_SCALE, IconBadge, Row, SPACING, Text } from '../../../ui';
import { useDisplay } from '../../../workspace';

const UNUSABLE_REASONS: Record<PackageStatus, string> = {
  active: "couldn't cover it",
  exhausted: 'has none left',
  expired: 'has expired',
  cancelled: 'was cancelled',
};

type CompletionHeaderProps = { session: Session; sessionPackage: SessionPackage | null; onUndo: () => void };

/** A sheet's header does not scroll, so its text scaling is limited. */
export function CompletionHeader({ session, sessionPackage, onUndo }: CompletionHeaderProps): ReactElement {
  const { today } = useDisplay();
  const lacksCredit = sessionPackage !== null && !session.creditUsed;
  return (
    <Row gap="md" style={styles.header}>
      <IconBadge icon={Check} size={44} />
      <Column grow>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Session completed
        </Text>
        <Text
          variant="secondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          color={lacksCredit ? 'warning' : 'onSurfaceVariant'}
        >
          {describeCredit(session, sessionPackage, today)}
        </Text>
      </Column>
      <Button compact variant="text" label="Undo" onPress={onUndo} />
    </Row>
  );
}

function describeCredit(session: Session, sessionPackage: SessionPackage | null, today: LocalDate): string {
  if (!sessionPackage) return 'No package, so no credit used';
  if (session.creditUsed) return `1 credit used from ${sessionPackage.name}`;
  return `No credit used: ${sessionPackage.name} ${UNUSABLE_REASONS[getPackageStatus(sessionPackage, today)]}`;
}

// The margin cancels the button's padding, which aligns its label with the content below.
const styles = StyleSheet.create({ header: { marginRight: -SPACING.md } });
