import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { installFormatToPartsFix } from './src/adapters/core/format-to-parts-fix';
import { createNativeAdapters } from './src/adapters/native-adapters';
import { createApp } from './src/create-app';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

installFormatToPartsFix();
void preventAutoHideAsync();
registerRootComponent(createApp(createNativeAdapters(apiUrl)));
