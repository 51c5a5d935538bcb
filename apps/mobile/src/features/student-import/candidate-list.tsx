import type { ImportRowError } from '@tutor/domain';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  CardList,
  Column,
  createThemedStyles,
  Icon,
  ListRow,
  RADII,
  SPACING,
  StatusChip,
  Text,
  Touchable,
} from '../../ui';
import { describeRowError } from './import-messages';
import type { ImportCandidate, ImportPreview } from './import-preview';

const CHECKBOX_SIZE = 24;

type CandidateListProps = {
  preview: ImportPreview;
  header: ReactElement;
  isSelected: (candidate: ImportCandidate) => boolean;
  onToggle: (candidate: ImportCandidate) => void;
};

/** Lists the rows that need attention first. */
export function CandidateList({ preview, header, isSelected, onToggle }: CandidateListProps): ReactElement {
  const items = useMemo(() => {
    const sections: [title: string, rows: (ImportCandidate | ImportRowError)[]][] = [
      ["Can't be imported", preview.errors],
      ['Likely duplicates', preview.candidates.filter((candidate) => candidate.duplicateSource)],
      ['New students', preview.candidates.filter((candidate) => !candidate.duplicateSource)],
    ];
    return sections.flatMap(([title, rows]) => rows.map((row) => ({ row, sectionTitle: `${title} · ${rows.length}` })));
  }, [preview]);

  return (
    <CardList
      items={items}
      header={header}
      getKey={({ row }) => String(row.lineNumber)}
      getSectionTitle={({ sectionTitle }) => sectionTitle}
      renderItem={({ row }) =>
        'cause' in row ? (
          <ErrorRow error={row} />
        ) : (
          <CandidateRow candidate={row} isSelected={isSelected(row)} onPress={() => onToggle(row)} />
        )
      }
    />
  );
}

function ErrorRow({ error }: { error: ImportRowError }): ReactElement {
  const lineText = `Line ${error.lineNumber}`;
  return (
    <ListRow
      title={'name' in error && error.name ? `${lineText} · ${error.name}` : lineText}
      subtitle={describeRowError(error)}
      leading={<Icon icon={CircleAlert} size={CHECKBOX_SIZE} color="error" />}
    />
  );
}

type CandidateRowProps = { candidate: ImportCandidate; isSelected: boolean; onPress: () => void };

function CandidateRow({ candidate, isSelected, onPress }: CandidateRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
        {isSelected && <Icon icon={Check} size={16} color="onPrimary" />}
      </View>
      <Column grow>
        <Text variant="rowTitle" numberOfLines={2}>
          {candidate.student.name}
        </Text>
        <Text variant="secondary" color={candidate.duplicateSource ? 'warning' : 'onSurfaceVariant'} numberOfLines={1}>
          {describeCandidate(candidate)}
        </Text>
      </Column>
      {candidate.student.status === 'archived' && <StatusChip label="Archived" />}
    </Touchable>
  );
}

function describeCandidate({ student, duplicateSource }: ImportCandidate): string {
  if (duplicateSource?.type === 'account') return 'Already one of your students';
  if (duplicateSource?.type === 'file') return `Repeats line ${duplicateSource.lineNumber} of this file`;
  const details = [student.level, student.phone ?? student.guardianPhone, student.email ?? student.guardianEmail];
  return details.filter(Boolean).slice(0, 2).join(' · ') || 'No contact details';
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.block,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checkedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
