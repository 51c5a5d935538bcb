import { getExpiryDate } from '@tutor/domain';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { FormTextField } from '../../forms';
import { Column, DateRow, Row, RowGroup, SPACING, Text } from '../../ui';
import { useDisplay } from '../../workspace';
import { CurrencyRow } from './currency-row';
import { coverageSchema, type PackageFormControl } from './package-schema';
import { formatExpiry } from './package-text';

const COUNT_PROPS = { inputMode: 'numeric', selectTextOnFocus: true } as const;

type PackageTermsFieldsProps = { control: PackageFormControl; isCurrencyLocked?: boolean };

export function PackageTermsFields({ control, isCurrencyLocked = false }: PackageTermsFieldsProps): ReactElement {
  const { today } = useDisplay();
  const [startsOn, validityText] = useWatch({ control, name: ['startsOn', 'validityDays'] });
  const validity = v.safeParse(coverageSchema.entries.validityDays, validityText);
  const expiryHint = validity.success ? formatExpiry(getExpiryDate(startsOn, validity.output), today) : undefined;

  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormTextField control={control} name="totalSessions" label="Sessions" {...COUNT_PROPS} />
        </Column>
        <Column grow>
          <FormTextField
            control={control}
            name="price"
            label="Price"
            hint="For the whole package"
            inputMode="decimal"
            selectTextOnFocus
          />
        </Column>
      </Row>
      <Column gap="sm">
        <RowGroup>
          <Controller
            control={control}
            name="currency"
            render={({ field }) => (
              <CurrencyRow value={field.value} isLocked={isCurrencyLocked} onChange={field.onChange} />
            )}
          />
          <Controller
            control={control}
            name="startsOn"
            render={({ field }) => (
              <DateRow label="Starts" today={today} value={field.value} onChange={field.onChange} />
            )}
          />
        </RowGroup>
        {isCurrencyLocked && (
          <Text variant="secondary" color="onSurfaceVariant" style={styles.hint}>
            Payments were recorded in this currency. To change it, delete them first.
          </Text>
        )}
      </Column>
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormTextField control={control} name="validityDays" label="Days valid" hint={expiryHint} {...COUNT_PROPS} />
        </Column>
        <Column grow>
          <FormTextField
            control={control}
            name="initialUsedSessions"
            label="Already used"
            placeholder="0"
            hint="Before using this app"
            returnKeyType="done"
            {...COUNT_PROPS}
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACING.xs } });
