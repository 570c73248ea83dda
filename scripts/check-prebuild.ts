import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expoEnvironment } from './expo-environment';

const PROJECT_FILES = ['app.config.ts', 'assets', 'package.json', 'react-native.config.js'];

const expectedAndroidPermissions = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];

const expectedIosPermissions = ['Camera', 'LocationWhenInUse', 'PhotoLibrary'];

// Prebuild rewrites package.json and the native directories, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'wardline-prebuild-'));

function runCommand(command: string): string {
  return execFileSync('npx', command.split(' '), {
    cwd: projectDirectory,
    env: { ...process.env, ...expoEnvironment, CI: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(projectDirectory, filePath), 'utf8');
}

function assertFileExists(filePath: string): void {
  assert.ok(existsSync(path.join(projectDirectory, filePath)), `${filePath} is missing`);
}

function findMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map(([, match]) => match ?? ''))].sort();
}

/** Returns the Gradle project directory of each library that is linked on Android. */
function listAndroidLibraries(): string[] {
  const expo: { modules: { projects: { sourceDir: string }[] }[] } = JSON.parse(
    runCommand('expo-modules-autolinking resolve --platform android --json'),
  );
  const reactNative: {
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
  } = JSON.parse(
    runCommand('expo-modules-autolinking react-native-config --platform android --json'),
  );
  return [
    ...expo.modules.flatMap(({ projects }) => projects),
    ...Object.values(reactNative.dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}

/** Merges the manifests as Gradle does, except those of the libraries' Maven dependencies. */
function listAndroidPermissions(appManifest: string, libraries: string[]): string[] {
  const libraryManifests = libraries
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map(readProjectFile);
  const removedPermissions = findMatches(
    appManifest,
    /<uses-permission(?=[^>]*"remove")[^>]*name="[\w.]+\.(\w+)"/g,
  );
  return findMatches(
    [appManifest, ...libraryManifests].join(''),
    /<uses-permission[^>]*name="[\w.]+\.(\w+)"/g,
  ).filter((permission) => !removedPermissions.includes(permission));
}

function checkAndroidProject(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const libraries = listAndroidLibraries();
  assert.deepEqual(listAndroidPermissions(manifest, libraries), expectedAndroidPermissions);

  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);

  assert.doesNotMatch(manifest, /com\.google\.android\.geo/);
  assert.doesNotMatch(libraries.join(), /react-native-maps/);
  assert.doesNotMatch(readProjectFile('android/app/build.gradle'), /google-services/);

  assert.match(manifest, /<data android:scheme="wardline"/);
  const resources = 'android/app/src/main/res';
  assert.match(readProjectFile(`${resources}/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome/);
  assertFileExists(`${resources}/drawable-xxhdpi/notification_icon.png`);
  assertFileExists(`${resources}/drawable-xxhdpi/splashscreen_logo.png`);
}

function checkIosProject(): void {
  const infoPlist = readProjectFile('ios/Wardline/Info.plist');
  const permissionPattern = /NS(\w+)UsageDescription/g;
  // expo-dev-client adds LocalNetwork, and its build phase removes it from release builds.
  const permissions = findMatches(infoPlist, permissionPattern).filter(
    (permission) => permission !== 'LocalNetwork',
  );
  assert.deepEqual(permissions, expectedIosPermissions);
  const frenchTexts = readProjectFile('ios/Wardline/Supporting/fr.lproj/InfoPlist.strings');
  assert.deepEqual(findMatches(frenchTexts, permissionPattern), expectedIosPermissions);
  assert.doesNotMatch(readProjectFile('ios/Wardline/Wardline.entitlements'), /<key>/);

  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(infoPlist, /NSExceptionDomains/);
  // AsyncStorage is left out of backups unless this key says otherwise.
  assert.doesNotMatch(infoPlist, /RCTAsyncStorageExcludeFromBackup|UIFileSharingEnabled/);
  assert.match(
    readProjectFile('ios/Wardline/PrivacyInfo.xcprivacy'),
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
  );

  // check-bundles.ts measures bytecode whose debug data went to a source map.
  assert.match(readProjectFile('ios/Wardline.xcodeproj/project.pbxproj'), /SOURCEMAP_FILE = /);

  assert.match(infoPlist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>wardline</);
  assertFileExists('ios/Wardline/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
  assertFileExists('ios/Wardline/Images.xcassets/SplashScreenLogo.imageset');
}

try {
  for (const name of PROJECT_FILES) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runCommand('expo prebuild --no-install');
  checkAndroidProject();
  checkIosProject();
  console.log('The native projects have the expected permissions, security settings and assets.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
