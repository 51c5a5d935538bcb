import { formatCount, hasNameColumn, type StudentTable } from '@tutor/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { Column, IconBadge, IconButton, ListRow, RowGroup, Screen, ScreenHeader, SegmentedControl } from '../../ui';
import { useReplica } from '../../workspace';
import { CandidateList } from './candidate-list';
import { ColumnList } from './column-list';
import { ImportFooter } from './import-footer';
import { buildImportPreview, type ImportCandidate, type ImportPreview } from './import-preview';
import { SelectionBar } from './selection-bar';

const TABS = [
  { value: 'students', label: 'Students' },
  { value: 'columns', label: 'Columns' },
];

type ImportPreviewScreenProps = {
  fileName: string;
  detectedTable: StudentTable;
  isChangingFile: boolean;
  onChangeFile: () => void;
};

export function ImportPreviewScreen(props: ImportPreviewScreenProps): ReactElement {
  const { fileName, detectedTable, isChangingFile, onChangeFile } = props;
  const { device } = useAdapters();
  const replica = useReplica();
  const buildPreview = (table: StudentTable): ImportPreview =>
    buildImportPreview(table, replica.listRows('students'), () => device.generateId());

  const [preview, setPreview] = useState(() => buildPreview(detectedTable));
  const [selectionByLineNumber, setSelectionByLineNumber] = useState<Record<number, boolean>>({});
  const hasNames = hasNameColumn(preview.table.mapping);
  const [tab, setTab] = useState(hasNames ? 'students' : 'columns');

  function isSelected({ lineNumber, duplicateSource }: ImportCandidate): boolean {
    return selectionByLineNumber[lineNumber] ?? duplicateSource === null;
  }

  function toggleCandidate(candidate: ImportCandidate): void {
    setSelectionByLineNumber({ ...selectionByLineNumber, [candidate.lineNumber]: !isSelected(candidate) });
  }

  function setAllSelected(value: boolean): void {
    setSelectionByLineNumber(Object.fromEntries(preview.candidates.map(({ lineNumber }) => [lineNumber, value])));
  }

  const selectedCandidates = preview.candidates.filter(isSelected);
  const header = (
    <Column gap="md">
      <RowGroup>
        <ListRow title={fileName} subtitle={describePreview(preview)} leading={<IconBadge icon={FileSpreadsheet} />} />
      </RowGroup>
      <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      {tab === 'students' && preview.candidates.length > 1 && (
        <SelectionBar
          selectedCount={selectedCandidates.length}
          totalCount={preview.candidates.length}
          onSetAll={setAllSelected}
        />
      )}
    </Column>
  );

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title="Review import"
          leading="close"
          action={<IconButton icon={FolderOpen} label="Change file" disabled={isChangingFile} onPress={onChangeFile} />}
        />
      }
      footer={<ImportFooter selectedCandidates={selectedCandidates} hasNames={hasNames} />}
    >
      {tab === 'students' ? (
        <CandidateList preview={preview} header={header} isSelected={isSelected} onToggle={toggleCandidate} />
      ) : (
        <ColumnList preview={preview} header={header} onChange={(table) => setPreview(buildPreview(table))} />
      )}
    </Screen>
  );
}

function describePreview({ candidates, errors, columns }: ImportPreview): string {
  const rowCountText = formatCount(candidates.length + errors.length, 'row');
  const mappedCount = columns.filter((column) => column.field).length;
  return `${rowCountText} · ${mappedCount} of ${formatCount(columns.length, 'column')} used`;
}
