import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { findTimeZoneEntry } from '../../account/resolve-time-zone';
import { useAdapters } from '../../adapters/adapters-context';
import { Banner, Button, Column, RowGroup, SearchSheet, ValueRow } from '../../ui';
import type { ProfileControl } from './profile-schema';
import { getTimeZoneLabel, listTimeZoneOptions } from './time-zone-options';

export function TimeZoneField({ control }: { control: ProfileControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'timezone' });
  const { value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="sm">
      <RowGroup>
        <ValueRow icon={Globe} label="Time zone" value={getTimeZoneLabel(value)} onPress={() => setIsOpen(true)} />
      </RowGroup>
      {fieldState.isDirty && (
        <Banner
          icon={Info}
          tone="info"
          title="Booked sessions don't move."
          message={`They'll show in ${getTimeZoneLabel(value)} time. Weekly hours stay the same.`}
        />
      )}
      {isOpen && <TimeZoneSheet timeZone={value} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}

type TimeZoneSheetProps = { timeZone: string; onSelect: (timeZone: string) => void; onClose: () => void };

function TimeZoneSheet({ timeZone, onSelect, onClose }: TimeZoneSheetProps): ReactElement {
  const deviceTimeZone = findTimeZoneEntry(useAdapters().device.getRegionalSettings().timeZone)?.name;
  const selectedTimeZone = findTimeZoneEntry(timeZone)?.name;
  return (
    <SearchSheet
      title="Time zone"
      searchLabel="Search by city or country"
      options={listTimeZoneOptions()}
      selectedValue={selectedTimeZone}
      listHeader={
        deviceTimeZone && deviceTimeZone !== selectedTimeZone ? (
          <Button
            compact
            variant="tonal"
            icon={LocateFixed}
            label={`Use this phone's zone, ${getTimeZoneLabel(deviceTimeZone)}`}
            onPress={() => {
              onClose();
              onSelect(deviceTimeZone);
            }}
          />
        ) : undefined
      }
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
