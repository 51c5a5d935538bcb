import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useAccount } from '../../../account/account-context';
import { Button } from '../../../ui';
import { ChoiceRow } from './choice-row';

/** Also offers the current type when the profile no longer lists it. */
export function TypeRow({ type, onChange }: { type: string; onChange: (type: string) => void }): ReactElement {
  const { sessionTypes } = useAccount().professional;
  return (
    <ChoiceRow
      icon={LayoutGrid}
      label="Type"
      options={Array.from(new Set([...sessionTypes, type]), (value) => ({ value, title: value }))}
      value={type}
      footer={<Button variant="neutral" label="Edit types in your profile" onPress={() => router.push('/profile')} />}
      onChange={onChange}
    />
  );
}
