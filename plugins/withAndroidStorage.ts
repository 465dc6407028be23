import { cp } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

const DATABASE_CAP_MB = 1024;

/** AsyncStorage stops at 6 MB unless told otherwise. */
export const withRoomForRecords: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_CAP_MB),
    );
    return mod;
  });

/** The journal goes from phone to phone, and never into Google's cloud backup. */
export const withDeviceTransfer: ConfigPlugin = (config) => {
  const withRuleFiles = withDangerousMod(config, [
    'android',
    async (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await cp(path.join(__dirname, 'xml'), target, { recursive: true });
      return mod;
    },
  ]);
  return withAndroidManifest(withRuleFiles, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/transfer_rules',
      'android:fullBackupContent': '@xml/transfer_rules_before_android_12',
    });
    return mod;
  });
};
