import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

/** Sets the colour of date and time dialogs, the text cursor and selections. The default is teal. */
export const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  const withLightColor = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: light });
    return mod;
  });
  const withBothColors = withAndroidColorsNight(withLightColor, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: dark });
    return mod;
  });
  return withAndroidStyles(withBothColors, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return mod;
  });
};
