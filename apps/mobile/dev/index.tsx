import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createApp } from '../src/create-app';
import { DARK_COLORS } from '../src/ui';
import { createBrowserAdapters } from './adapters/browser-adapters';
import './preview.css';

// Browser tests and screenshots set `preview-api-url`, so one build can serve any test server.
const apiUrl = localStorage.getItem('preview-api-url') ?? String(process.env.EXPO_PUBLIC_API_URL);
const App = createApp(createBrowserAdapters(apiUrl));

/** Keeps the app as narrow as a phone in a desktop window. */
function Preview(): ReactElement {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <App />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: DARK_COLORS.surfaceVariant },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});

registerRootComponent(Preview);
