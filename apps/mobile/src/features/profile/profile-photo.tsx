import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/account-context';
import { Avatar, RADII } from '../../ui';
import { usePhotoUri } from './use-photo-uri';

type ProfilePhotoProps = {
  size: number;
  photoKey: string | null;
  /** A photo that is not uploaded yet. Pass it with a null `photoKey`. */
  pickedUri?: string | null;
};

/** The initials stay underneath, for while the photo loads and for when it cannot. */
export function ProfilePhoto({ size, photoKey, pickedUri }: ProfilePhotoProps): ReactElement {
  const { professional } = useAccount();
  const uri = usePhotoUri(photoKey) ?? pickedUri;
  return (
    <View>
      <Avatar person={professional} size={size} />
      {uri ? (
        <Image
          accessibilityLabel="Profile photo"
          source={{ uri, cacheKey: photoKey ?? undefined }}
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ image: { borderRadius: RADII.full } });
