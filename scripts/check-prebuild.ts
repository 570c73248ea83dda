import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expoEnvironment } from './expo-environment';

// Gradle later merges in the libraries' own permissions, such as CAMERA and POST_NOTIFICATIONS.
const expectedAndroidPermissions = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'VIBRATE',
];

// expo-dev-client adds LocalNetwork, and its build phase removes it from release builds.
const expectedIosPermissions = ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary'];

function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, match]) => match ?? '').sort();
}

function checkAndroidProject(directory: string): void {
  const manifest = readFileSync(path.join(directory, 'app/src/main/AndroidManifest.xml'), 'utf8');
  const permissions = findMatches(
    manifest,
    /<uses-permission(?![^>]*"remove")[^>]*name="[\w.]+\.(\w+)"/g,
  );
  assert.deepEqual(permissions, expectedAndroidPermissions);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
}

function checkIosProject(directory: string): void {
  const infoPlist = readFileSync(path.join(directory, 'Wardline/Info.plist'), 'utf8');
  assert.deepEqual(
    findMatches(infoPlist, /<key>NS(\w+)UsageDescription</g),
    expectedIosPermissions,
  );
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  const privacyManifest = readFileSync(
    path.join(directory, 'Wardline/PrivacyInfo.xcprivacy'),
    'utf8',
  );
  assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
}

// Prebuild rewrites package.json and the native directories, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'wardline-prebuild-'));
try {
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...expoEnvironment, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  checkAndroidProject(path.join(projectDirectory, 'android'));
  checkIosProject(path.join(projectDirectory, 'ios'));
  console.log('The native projects declare only the expected permissions.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
