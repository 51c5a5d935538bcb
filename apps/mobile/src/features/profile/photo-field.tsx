import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/adapters-context';
import type { PhotoSource } from '../../adapters/photo/photo-adapters';
import {
  ActionSheet,
  Column,
  Icon,
  PermissionDeniedState,
  RADII,
  Row,
  Sheet,
  SPACING,
  Text,
  Touchable,
  type SheetAction,
} from '../../ui';
import { ProfilePhoto } from './profile-photo';
import type { ProfileControl } from './profile-schema';

/** A picked photo stays on the phone until the form is saved. */
export function PhotoField({ control }: { control: ProfileControl }): ReactElement {
  const { photoPicker } = useAdapters();
  const { value, onChange } = useController({ control, name: 'photo' }).field;
  const [openSheet, setOpenSheet] = useState<'actions' | 'denied' | null>(null);
  const hasPhoto = value.photoKey !== null || value.pickedUri !== null;
  const label = hasPhoto ? 'Change photo' : 'Add photo';
  const closeSheet = (): void => setOpenSheet(null);
  const removePhoto = (): void => onChange({ photoKey: null, pickedUri: null });

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await photoPicker.pickPhoto(source);
    if (result.type === 'picked') onChange({ photoKey: null, pickedUri: result.uri });
    if (result.type === 'denied') setOpenSheet('denied');
  }

  const actions: SheetAction[] = [
    ...(photoPicker.canUseCamera ? [{ label: 'Take a photo', icon: Camera, onPress: () => pickPhoto('camera') }] : []),
    { label: 'Choose from gallery', icon: Images, onPress: () => pickPhoto('library') },
    ...(hasPhoto ? [{ label: 'Remove photo', icon: Trash, isDestructive: true, onPress: removePhoto }] : []),
  ];

  return (
    <Column align="center">
      <Touchable aria-label={label} onPress={() => setOpenSheet('actions')} style={styles.button}>
        <ProfilePhoto size={88} {...value} />
        <Row>
          <Icon icon={Camera} size={18} color="primary" />
          <Text variant="label" color="primary">
            {label}
          </Text>
        </Row>
      </Touchable>
      {openSheet === 'actions' && <ActionSheet title="Your photo" actions={actions} onClose={closeSheet} />}
      {openSheet === 'denied' && (
        <Sheet title="Your photo" onClose={closeSheet}>
          <PermissionDeniedState
            icon={CameraOff}
            title="Camera access is off"
            message="Allow the camera in Settings to take your profile photo."
          />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
