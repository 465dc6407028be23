import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const DEPENDENCY_BLOCK = `
dependencies {
    implementation("androidx.work:work-runtime-ktx:2.8.1")
}
`;

/**
 * react-native-android-widget depends on work-runtime 2.8.1, and expo-widgets (through Glance) on
 * work-runtime-ktx 2.7.1. Those contain the same classes, which fails the Android build.
 */
export const withAlignedWorkManager: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(DEPENDENCY_BLOCK)) {
      mod.modResults.contents += DEPENDENCY_BLOCK;
    }
    return mod;
  });
