import { File } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { deleteFileIfExists } from './native-video-files';
import type { VideoPicker } from './video-adapters';

export const nativeVideoPicker: VideoPicker = {
  async pickVideo() {
    // With the permission, iOS copies the original file and skips a slow export. Android's picker has no permission.
    if (Platform.OS === 'ios' && !(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';

    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'videos', shouldDownloadFromNetwork: true });
    const asset = assets?.[0];
    if (!asset) return 'cancelled';
    // Android does not copy an asset of unknown type, so `discardClip` would delete the gallery's own file.
    if (asset.type !== 'video') throw new Error(`asset.type must be video, received ${asset.type}`);

    const durationMs = asset.duration ?? 0;
    return { uri: asset.uri, durationS: durationMs / 1000, sizeBytes: new File(asset.uri).size };
  },

  discardClip: ({ uri }) => deleteFileIfExists(new File(uri)),
};
