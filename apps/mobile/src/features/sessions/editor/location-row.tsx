import { formatLocation, isOnlineLocation } from '@tutor/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { Button, ListRow, RowGroup, Section, Sheet, TextField, ValueRow } from '../../../ui';
import { useNow, useReplica } from '../../../workspace';
import { listRecentLocations } from './session-defaults';

type LocationRowProps = {
  studentId: string;
  location: string;
  errorText: string | undefined;
  onChange: (location: string) => void;
};

export function LocationRow(props: LocationRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const location = props.location.trim();
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ValueRow
        icon={isOnlineLocation(location) ? Video : MapPin}
        label="Location or link"
        value={formatLocation(location) || 'None'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Where is it?" footer={<Button label="Done" onPress={closeSheet} />} onClose={closeSheet}>
          <LocationFields {...props} onClose={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

/** Reports every keystroke, so closing the sheet in any way keeps the text. */
function LocationFields(props: LocationRowProps & { onClose: () => void }): ReactElement {
  const { studentId, errorText, onChange, onClose } = props;
  const replica = useReplica();
  const now = useNow();
  const [text, setText] = useState(props.location);
  const [recentLocations] = useState(() => listRecentLocations(replica, studentId, now));

  return (
    <>
      <TextField
        label="Location or link"
        placeholder="An address, a court or a meeting link"
        value={text}
        errorText={errorText}
        autoFocus={recentLocations.length === 0}
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={onClose}
        onChangeText={(nextText) => {
          setText(nextText);
          onChange(nextText);
        }}
      />
      {recentLocations.length > 0 && (
        <Section title="Recent">
          <RowGroup>
            {recentLocations.map((location) => (
              <ListRow
                key={location}
                icon={isOnlineLocation(location) ? Video : MapPin}
                title={location}
                trailing={null}
                onPress={() => {
                  onChange(location);
                  onClose();
                }}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
