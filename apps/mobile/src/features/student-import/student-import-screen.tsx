import { router } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { Button, EmptyState, PermissionDeniedState, Screen, ScreenHeader, useOverlays } from '../../ui';
import { ImportGuide } from './import-guide';
import { describeFileError } from './import-messages';
import { ImportPreviewScreen } from './import-preview-screen';
import { pickImportFile, type ImportFile } from './pick-import-file';

export function StudentImportScreen(): ReactElement {
  const { contactPicker, device, filePicker } = useAdapters();
  const { runAction } = useOverlays();
  const [file, setFile] = useState<(ImportFile & { id: string }) | null>(null);
  // The native pickers throw when a second tap arrives while one is opening.
  const [openPicker, setOpenPicker] = useState<'file' | 'contact' | null>(null);
  const [isContactAccessDenied, setIsContactAccessDenied] = useState(false);

  async function chooseFile(): Promise<void> {
    setOpenPicker('file');
    const pickedFile = await pickImportFile(filePicker).finally(() => setOpenPicker(null));
    if (pickedFile) setFile({ ...pickedFile, id: device.generateId() });
  }

  async function chooseContact(): Promise<void> {
    setOpenPicker('contact');
    const result = await contactPicker.pickContact().finally(() => setOpenPicker(null));
    setFile(null);
    setIsContactAccessDenied(result.status === 'denied');
    if (result.status === 'picked') router.replace({ pathname: '/students/new', params: result.contact });
  }

  function renderContent(): ReactElement {
    if (file?.error) return <EmptyState icon={FileX} tone="error" {...describeFileError(file.error, file.fileName)} />;
    if (!isContactAccessDenied) return <ImportGuide />;
    const message = 'Allow access to fill in a student from a contact. Only the person you pick is read.';
    return <PermissionDeniedState icon={Contact} title="Contacts access is off" message={message} />;
  }

  if (file?.table) {
    return (
      <ImportPreviewScreen
        key={file.id}
        fileName={file.fileName}
        detectedTable={file.table}
        isChangingFile={openPicker === 'file'}
        onChangeFile={() => runAction(chooseFile)}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title="Import students" />}
      footer={
        <>
          <Button
            label="Choose a CSV file"
            icon={FileSpreadsheet}
            loading={openPicker === 'file'}
            onPress={() => runAction(chooseFile)}
          />
          <Button
            label="Pick from contacts"
            variant="neutral"
            icon={Contact}
            loading={openPicker === 'contact'}
            onPress={() => runAction(chooseContact)}
          />
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}
