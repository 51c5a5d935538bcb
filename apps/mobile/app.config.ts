import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tutor Sessions',
  slug: 'tutor-sessions',
  scheme: 'tutorsessions',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
};

export default config;
