import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { BELLS_FILE_NAME } from '@/lib/reminders/notification';
import { WIDGET_NAMES } from '@/lib/widgets/widgetContent';
import { assertFileContains, assertFileExists } from './fileAssertions';

/** docs/reminders.md says what each is for. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

type GradleProject = { sourceDir: string };
type ExpoModules = { modules: { projects: GradleProject[] }[] };
type ReactNativeModules = { dependencies: Record<string, { platforms: { android: GradleProject } }> };

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const resourceDirectory = path.join(appDirectory, 'src/main/res');
  assertFileExists(path.join(resourceDirectory, 'raw', BELLS_FILE_NAME));
  assertFileExists(path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'));
  assertFileContains(
    path.join(appDirectory, 'src/main/java/org/mangaleya/app/MainApplication.kt'),
    'forceRTL(this, true)',
  );
  assertFileContains(
    path.join(projectDirectory, 'android/gradle.properties'),
    'AsyncStorage_db_size_in_MB=256',
  );

  for (const name of WIDGET_NAMES) {
    assertFileContains(path.join(appDirectory, MANIFEST_PATH), `<receiver android:name=".widget.${name}"`);
    assertFileExists(path.join(appDirectory, `src/main/java/org/mangaleya/app/widget/${name}.java`));
    const providerPath = path.join(resourceDirectory, `xml/widgetprovider_${name.toLowerCase()}.xml`);
    assertFileContains(providerPath, 'android:updatePeriodMillis="1800000"');
  }

  const libraryDirectories = listLibraryDirectories(projectDirectory);
  assert(
    !libraryDirectories.some((directory) => directory.includes('/expo-widgets/')),
    'expo-widgets must not be linked on Android: its WorkManager classes duplicate those of react-native-android-widget',
  );
  assert.deepEqual(await listMergedPermissions([appDirectory, ...libraryDirectories]), EXPECTED_PERMISSIONS);
}

function listLibraryDirectories(projectDirectory: string): string[] {
  function runAutolinking<T>(command: string): T {
    const commandArguments = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
    return JSON.parse(execFileSync('npx', commandArguments, { cwd: projectDirectory, encoding: 'utf8' }));
  }

  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config');
  const gradleProjects = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return gradleProjects.map(({ sourceDir }) => sourceDir);
}

/** Merges permissions as Gradle does. The manifests of Maven artifacts exist only during a native build. */
async function listMergedPermissions(gradleDirectories: string[]): Promise<string[]> {
  const manifestPaths = gradleDirectories
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);

  const permissions = new Set(declarations.map((attributes) => attributes['android:name']));
  for (const attributes of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions].sort();
}
