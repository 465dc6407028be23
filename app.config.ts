import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fondays',
  slug: 'fondays',
  scheme: 'fondays',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
