import { listStudentContacts, type ContactChannel, type Student, type StudentContact } from '@tutor/domain';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import {
  ActionSheet,
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  Icon,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
  useOverlays,
  type IconSource,
} from '../../ui';
import { openNewSession, openStudentEditor } from './student-navigation';
import { useStudentStatusActions } from './use-student-status-actions';

const CHANNELS: Record<ContactChannel, { label: string; icon: IconSource; addressName: string }> = {
  call: { label: 'Call', icon: Phone, addressName: 'phone number' },
  text: { label: 'Text', icon: MessageCircle, addressName: 'phone number' },
  email: { label: 'Email', icon: Mail, addressName: 'email' },
};

/** A channel with one contact opens at once. With two it asks which, and with none it offers to add one. */
export function StudentActions({ student }: { student: Student }): ReactElement {
  const { runAction } = useOverlays();
  const { activateStudent } = useStudentStatusActions(student);
  const openContact = useOpenContact();
  const [sheetChannel, setSheetChannel] = useState<ContactChannel | null>(null);

  function selectChannel(channel: ContactChannel): void {
    const [contact, otherContact] = listStudentContacts(student, channel);
    if (contact && !otherContact) void openContact(contact);
    else setSheetChannel(channel);
  }

  return (
    <Row align="stretch">
      <ActionTile {...CHANNELS.call} onPress={() => selectChannel('call')} />
      <ActionTile {...CHANNELS.text} onPress={() => selectChannel('text')} />
      <ActionTile {...CHANNELS.email} onPress={() => selectChannel('email')} />
      {student.status === 'archived' ? (
        <ActionTile icon={ArchiveRestore} label="Restore" onPress={() => runAction(activateStudent)} />
      ) : (
        <ActionTile icon={CalendarPlus} label="Book" onPress={() => openNewSession(student)} />
      )}
      {sheetChannel && <ContactSheet student={student} channel={sheetChannel} onClose={() => setSheetChannel(null)} />}
    </Row>
  );
}

type ContactSheetProps = { student: Student; channel: ContactChannel; onClose: () => void };

function ContactSheet({ student, channel, onClose }: ContactSheetProps): ReactElement {
  const openContact = useOpenContact();
  const { label, icon, addressName } = CHANNELS[channel];
  const contacts = listStudentContacts(student, channel);

  if (contacts.length === 0) {
    const addAction = {
      label: `Add ${addressName}`,
      description: 'For the student or a parent',
      icon: Plus,
      onPress: () => openStudentEditor(student),
    };
    return <ActionSheet title={`No ${addressName} yet`} actions={[addAction]} onClose={onClose} />;
  }
  const actions = contacts.map((contact) => ({
    label: contact.name,
    description: contact.address,
    icon,
    onPress: () => openContact(contact),
  }));
  return <ActionSheet title={label} actions={actions} onClose={onClose} />;
}

function useOpenContact(): (contact: StudentContact) => Promise<void> {
  const { device } = useAdapters();
  const { showSnackbar } = useOverlays();
  return async ({ url, address }) => {
    try {
      await device.openUrl(url);
    } catch {
      showSnackbar({
        message: `Couldn't open ${address}`,
        action: { label: 'Copy', onPress: () => device.copyText(address) },
      });
    }
  };
}

function ActionTile({ icon, label, onPress }: { icon: IconSource; label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="primary" />
      <Text variant="chip" color="primary" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
