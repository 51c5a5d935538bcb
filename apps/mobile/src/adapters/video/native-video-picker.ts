import { File } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { VideoPicker } from './video-adapters';

export const nativeVideoPicker: VideoPicker = {
  async pickVideo() {
    // iOS reads a video's original file from the photo library. Android's picker needs no permission.
    if (Platform.OS === 'ios' && !(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';

    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'videos', shouldDownloadFromNetwork: true });
    const asset = assets?.[0];
    if (!asset) return 'cancelled';
    const durationMs = asset.duration ?? 0;
    return { uri: asset.uri, durationS: durationMs / 1000, sizeBytes: new File(asset.uri).size };
  },
};
