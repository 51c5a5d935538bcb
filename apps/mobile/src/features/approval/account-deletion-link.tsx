import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/account-context';
import { MIN_TOUCH_SIZE, RADII, RowGroup, SPACING, Text, Touchable } from '../../ui';
import { AccountDeletionRow } from '../account-deletion/account-deletion-row';

/** A text link that becomes a row with a status while a deletion request is open. */
export function AccountDeletionLink(): ReactElement {
  const { deletionRequestedAt } = useAccount().professional;
  const openDeletionScreen = (): void => router.push('/approval/account-deletion');

  if (deletionRequestedAt) {
    return (
      <RowGroup>
        <AccountDeletionRow onPress={openDeletionScreen} />
      </RowGroup>
    );
  }
  return (
    <Touchable aria-label="Delete account" onPress={openDeletionScreen} style={styles.link}>
      <Text variant="label" color="onSurfaceVariant">
        Delete account
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
  },
});
