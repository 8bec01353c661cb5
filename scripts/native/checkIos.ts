import assert from 'node:assert/strict';

import plist from '@expo/plist';

import { EXTENSION_DIRECTORY } from './checkSwift';
import type { ReadProjectFile } from './prebuild';
import { parseSwift, readConstant } from './swiftSyntax';

const APP_DIRECTORY = 'ios/Rainvane';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const BACKGROUND_TASK_IDENTIFIER = 'com.expo.modules.backgroundtask.processing';

function checkExtensionTarget(project: string) {
  const expectedPatterns = {
    'an extension target': /productType = "com\.apple\.product-type\.app-extension"/,
    'a phase that embeds the extension': /RainvaneWidgets\.appex in Embed Foundation Extensions/,
    "the extension's sources": /isa = PBXFileSystemSynchronizedRootGroup;[^]*?path = widget;/,
  };
  for (const [description, pattern] of Object.entries(expectedPatterns)) {
    assert.ok(pattern.test(project), `project.pbxproj lacks ${description}`);
  }
}

async function checkAppGroup(readProjectFile: ReadProjectFile, project: string) {
  const swiftPath = `${EXTENSION_DIRECTORY}/SharedCache.swift`;
  const swiftRoot = await parseSwift(swiftPath, await readProjectFile(swiftPath));
  const appGroup = readConstant([swiftRoot], 'appGroup');

  const settings = project.matchAll(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g);
  const paths = new Set(Array.from(settings, ([, path]) => `ios/${path}`));
  assert.equal(paths.size, 2, 'The app and the extension each need an entitlements file');
  for (const path of paths) {
    const entitlements = plist.parse(await readProjectFile(path));
    assert.deepEqual(entitlements[APP_GROUPS_KEY], [appGroup], `${path} lacks ${appGroup}`);
  }
}

function checkInfoPlist(xml: string) {
  const info = plist.parse(xml);
  assert.ok(info.UIBackgroundModes?.includes('processing'), 'UIBackgroundModes lacks processing');
  assert.ok(!info.UIBackgroundModes.includes('location'), 'UIBackgroundModes includes location');
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [BACKGROUND_TASK_IDENTIFIER]);

  const usageKeys = Object.keys(info).filter((key) => /^NS(Location|Motion)/.test(key));
  assert.deepEqual(usageKeys, ['NSLocationWhenInUseUsageDescription']);
}

function checkPrivacyManifest(path: string, xml: string) {
  const manifest = plist.parse(xml);
  assert.equal(manifest.NSPrivacyTracking, false, `${path} must declare no tracking`);
  assert.deepEqual(manifest.NSPrivacyTrackingDomains, [], `${path} must list no tracking domain`);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, [], `${path} must collect no data`);
  assert.ok(xml.includes('1C8F.1'), `${path} lacks reason 1C8F.1 for app group UserDefaults`);
}

export async function checkIosProject(readProjectFile: ReadProjectFile): Promise<void> {
  const project = await readProjectFile(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`);
  checkExtensionTarget(project);
  await checkAppGroup(readProjectFile, project);
  checkInfoPlist(await readProjectFile(`${APP_DIRECTORY}/Info.plist`));

  for (const directory of [APP_DIRECTORY, EXTENSION_DIRECTORY]) {
    const path = `${directory}/PrivacyInfo.xcprivacy`;
    checkPrivacyManifest(path, await readProjectFile(path));
  }
}
