import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

/** Sets the color of Android's dialog buttons, text cursor and selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  const { Colors, Styles } = AndroidConfig;
  config = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: light });
    return mod;
  });
  config = withAndroidColorsNight(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: dark });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return mod;
  });
};

export default withAndroidAccentColor;
