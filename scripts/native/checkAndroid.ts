import assert from 'node:assert/strict';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { ANDROID_WIDGET_NAMES } from '@/device/widgets/android/names';

import type { ReadProjectFile } from './prebuild';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const SOURCE_DIRECTORY = 'android/app/src/main';
const FORBIDDEN_PERMISSION_PATTERN = /BACKGROUND_LOCATION|SERVICE_LOCATION|STORAGE|ALERT_WINDOW/;

function checkPermissions({ manifest }: Manifest) {
  const forbiddenPermissions = (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'])
    .filter((name) => FORBIDDEN_PERMISSION_PATTERN.test(name));
  assert.deepEqual(forbiddenPermissions, []);
}

export async function checkAndroidProject(readProjectFile: ReadProjectFile): Promise<void> {
  const xml = await readProjectFile(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);
  const manifest = (await XML.parseXMLAsync(xml)) as Manifest;
  checkPermissions(manifest);

  const { receiver = [], activity = [] } =
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const componentNames = [...receiver, ...activity].map(
    ({ $: attributes }) => attributes['android:name'],
  );
  const widgetNames = Object.values(ANDROID_WIDGET_NAMES);
  const receiverNames = widgetNames.map((name) => `.widget.${name}`);
  for (const name of [...receiverNames, '.WidgetConfigurationActivity']) {
    assert.ok(componentNames.includes(name), `AndroidManifest.xml lacks ${name}`);
  }

  for (const name of widgetNames) {
    const path = `${SOURCE_DIRECTORY}/res/xml/widgetprovider_${name.toLowerCase()}.xml`;
    assert.match(await readProjectFile(path), /android:updatePeriodMillis="1800000"/);
  }
}
