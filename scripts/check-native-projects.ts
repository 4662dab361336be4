// Checks the ios/ and android/ projects that `expo prebuild` generated.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { WIDGET_NAMES } from '../src/widgets/android/widgetNames';
import { APP_GROUP } from '../src/widgets/appGroup';

const XCODE_PROJECT = 'ios/Cierzo.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Cierzo/Info.plist';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';

function assertContains(filePath: string, ...fragments: string[]): void {
  const content = readFileSync(filePath, 'utf8');
  for (const fragment of fragments) assert.ok(content.includes(fragment), `${filePath} lacks ${fragment}`);
}

/** The first group of every match of `pattern`, sorted. */
function findMatches(filePath: string, pattern: RegExp): (string | undefined)[] {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map((match) => match[1]).sort();
}

test('iOS embeds the widget extension', () => {
  assertContains(
    XCODE_PROJECT,
    'CierzoWidgets.appex in Embed Foundation Extensions',
    'PRODUCT_BUNDLE_IDENTIFIER = app.cierzo.widgets;',
  );
});

test("iOS compiles the controls' intent into the app too", () => {
  assertContains(XCODE_PROJECT, '_shared/OpenItemIntent.swift', '_shared/AppGroup.swift');
});

test('the iOS app and its extension share the app group', () => {
  assertContains('ios/Cierzo/Cierzo.entitlements', `<string>${APP_GROUP}</string>`);
  assertContains('ios/.targets/CierzoWidgets/generated.entitlements', `<string>${APP_GROUP}</string>`);
});

test('both platforms register the URL scheme', () => {
  assertContains(INFO_PLIST, '<string>app</string>');
  assertContains(MANIFEST, '<data android:scheme="app"/>');
});

test('iOS asks only for location while in use', () => {
  assert.deepEqual(findMatches(INFO_PLIST, /<key>(\w+UsageDescription\w*)<\/key>/g), [
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  // The local network key belongs to expo-dev-client, whose build phase removes it from a release.
  assertContains(XCODE_PROJECT, 'Strip Local Network Keys for Release');
});

test('iOS has the permission text in Spanish', () => {
  assertContains('ios/Cierzo/Supporting/es.lproj/InfoPlist.strings', 'NSLocationWhenInUseUsageDescription');
});

test('iOS has a privacy manifest with the reason for the app group', () => {
  assertContains('ios/Cierzo/PrivacyInfo.xcprivacy', '1C8F.1');
});

test('Android requests only the permissions that the app uses', () => {
  assert.deepEqual(findMatches(MANIFEST, /<uses-permission (?![^>]*"remove")[^>]*permission\.(\w+)"/g), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android has a receiver for each widget', () => {
  const receiverNames = findMatches(MANIFEST, /<receiver android:name="\.widget\.(\w+)"/g);
  assert.deepEqual(receiverNames, Object.values(WIDGET_NAMES).sort());
});

test('Android widgets are resizable, configurable and eligible for the lock screen', () => {
  for (const name of Object.values(WIDGET_NAMES)) {
    const filePath = `${RESOURCES}/xml/widgetprovider_${name.toLowerCase()}.xml`;
    assertContains(filePath, 'horizontal|vertical', 'WidgetConfigurationActivity', 'home_screen|keyguard');
  }
});

test("Android excludes the app's data from backups and transfers", () => {
  assertContains(MANIFEST, 'allowBackup="false"', 'dataExtractionRules="@xml/data_extraction_rules"');
  assertContains(`${RESOURCES}/xml/data_extraction_rules.xml`, '<device-transfer>');
});
