import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Each side loads only on its own platform. */
registerRootComponent(
  Platform.OS === 'web'
    ? require('./browser/BrowserRoot').BrowserRoot
    : require('./PhoneRoot').PhoneRoot,
);
