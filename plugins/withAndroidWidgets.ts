import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withFinalizedMod,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { getI18n, type Language } from '../src/i18n/i18n';
import type { TransportMode } from '../src/types/models';
import { MINUTE_MS } from '../src/utils/duration';
import { WIDGET_MODES, WIDGET_NAMES } from '../src/widgets/android/widgetNames';

/** The library derives its resource names from the widget's name in the same way. */
function getResourceName(mode: TransportMode): string {
  return WIDGET_NAMES[mode].toLowerCase();
}

/** The string resources that the launcher's widget picker shows. */
export function getWidgetStrings(language: Language): Record<string, string> {
  const { t } = getI18n(language);
  return Object.fromEntries(
    WIDGET_MODES.flatMap((mode) => [
      [`widget_${getResourceName(mode)}_label`, t(`common.modes.${mode}`)],
      [`widget_${getResourceName(mode)}_description`, t(`widgets.descriptions.${mode}`)],
    ]),
  );
}

const LIBRARY_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf',
    './node_modules/@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf',
    './node_modules/@expo-google-fonts/barlow-semi-condensed/700Bold/BarlowSemiCondensed_700Bold.ttf',
    './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
  ],
  widgets: WIDGET_MODES.map((mode) => ({
    name: WIDGET_NAMES[mode],
    label: `@string/widget_${getResourceName(mode)}_label`,
    description: getI18n('en').t(`widgets.descriptions.${mode}`),
    previewImage: `./assets/widgets/${mode}.png`,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: mode === 'tram' ? 4 : 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable|configuration_optional',
    // The shortest period that Android allows.
    updatePeriodMillis: 30 * MINUTE_MS,
  })),
};

/** The library writes the descriptions as untranslatable, and no labels. */
const withTranslatableStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    for (const [name, value] of Object.entries(getWidgetStrings('en'))) {
      const item = AndroidConfig.Resources.buildResourceItem({ name, value });
      const otherStrings = AndroidConfig.Strings.removeStringItem(name, mod.modResults);
      mod.modResults = AndroidConfig.Strings.setStringItem([item], otherStrings);
    }
    return mod;
  });

/** The library has no option for `widgetCategory`. */
const withLockScreenCategory: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (mod) => {
      for (const mode of WIDGET_MODES) {
        const fileName = `widgetprovider_${getResourceName(mode)}.xml`;
        const filePath = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml', fileName);
        const xml = await readFile(filePath, 'utf8');
        await writeFile(filePath, xml.replace('"home_screen"', '"home_screen|keyguard"'));
      }
      return mod;
    },
  ]);

// Mods of one file run in reverse order of registration, so the strings are corrected after the library's.
const withAndroidWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    withTranslatableStrings,
    ['react-native-android-widget', LIBRARY_OPTIONS],
    withLockScreenCategory,
  ]);

export default withAndroidWidgets;
