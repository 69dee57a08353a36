import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { IOSConfig } from 'expo/config-plugins';
import { BELLS_FILE_NAME } from '@/lib/reminders/notification';
import { WIDGET_NAMES } from '@/lib/widgets/widgetContent';
import { assertFileContains, assertFileExists } from './fileAssertions';

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

export function checkIosProject(projectDirectory: string): void {
  const appDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const widgetDirectory = path.join(projectDirectory, 'ios', WIDGET_TARGET_NAME);
  const xcodeProjectPath = IOSConfig.Paths.getPBXProjectPath(projectDirectory);

  assertFileExists(path.join(appDirectory, BELLS_FILE_NAME));
  assertFileContains(xcodeProjectPath, `${BELLS_FILE_NAME} in Resources`);

  assertFileContains(xcodeProjectPath, `${WIDGET_TARGET_NAME}.appex`);
  for (const name of WIDGET_NAMES) {
    assertFileContains(xcodeProjectPath, `${name}.swift in Sources`);
    assertFileContains(path.join(widgetDirectory, `${name}.swift`), '.rightToLeft');
  }

  // The app group is how the app hands entries to the widgets, and it is the only entitlement of both.
  for (const directory of [appDirectory, widgetDirectory]) {
    const entitlementsPath = path.join(directory, `${path.basename(directory)}.entitlements`);
    assert.deepEqual(listPlistKeys(entitlementsPath), ['com.apple.security.application-groups']);
    assertFileContains(entitlementsPath, 'group.org.mangaleya.app');
  }

  // expo-dev-client adds the local network key, and a build phase that strips it from a release.
  const usageKeys = listPlistKeys(path.join(appDirectory, 'Info.plist')).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
  assertFileContains(xcodeProjectPath, 'Strip Local Network Keys for Release');
}

function listPlistKeys(filePath: string): string[] {
  return [...readFileSync(filePath, 'utf8').matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
}
