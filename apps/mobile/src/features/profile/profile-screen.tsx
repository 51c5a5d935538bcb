import { valibotResolver } from '@hookform/resolvers/valibot';
import { getChangedFields } from '@tutor/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount, useAccountManager } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { FormScreen, FormTextField } from '../../forms';
import { useOverlays } from '../../ui';
import { ConnectionBanner } from './connection-banner';
import { PhotoField } from './photo-field';
import { getFormValues, profileSchema, type ProfileFormOutput } from './profile-schema';
import { TagListField } from './tag-list-field';
import { TimeZoneField } from './time-zone-field';

export function ProfileScreen(): ReactElement {
  const accountManager = useAccountManager();
  const { client, professional } = useAccount();
  const { photoPicker } = useAdapters();
  const { showSnackbar } = useOverlays();
  // Changes are measured against the profile as it was when the form opened, so untouched fields are never sent.
  const [initialProfile] = useState(professional);
  const form = useForm({ resolver: valibotResolver(profileSchema), defaultValues: getFormValues(initialProfile) });
  const { control } = form;
  // An approval replaces every screen, which would discard this form's content.
  useEffect(() => accountManager.deferApproval(), [accountManager]);

  async function savePhoto({ photoKey, pickedUri }: ProfileFormOutput['photo']): Promise<void> {
    if (pickedUri) {
      const { url } = await client.sendRequest<{ url: string }>({ method: 'POST', path: '/v1/me/photo/upload-url' });
      await accountManager.httpClient.uploadJpeg(url, await photoPicker.readPhotoBytes(pickedUri));
    } else if (photoKey !== initialProfile.photoKey) {
      await client.sendRequest({ method: 'DELETE', path: '/v1/me/photo' });
    }
  }

  async function saveProfile({ photo, ...profile }: ProfileFormOutput): Promise<void> {
    await savePhoto(photo);
    await client.sendRequest({ method: 'PATCH', path: '/v1/me', body: getChangedFields(initialProfile, profile) });
    await accountManager.reloadProfessional();
    showSnackbar({ message: 'Profile saved' });
  }

  return (
    <FormScreen title="Profile" submitLabel="Save profile" form={form} onSubmit={saveProfile}>
      <ConnectionBanner message="Connect to save your profile." />
      <PhotoField control={control} />
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" autoComplete="name" />
      <TimeZoneField control={control} />
      <TagListField
        control={control}
        name="disciplines"
        label="Disciplines"
        placeholder="Add one, like tennis or algebra"
        addLabel="Add discipline"
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="Your experience and qualifications"
        multiline
      />
      <TagListField
        control={control}
        name="sessionTypes"
        label="Session types"
        placeholder="Add one, like match review"
        addLabel="Add session type"
      />
    </FormScreen>
  );
}
