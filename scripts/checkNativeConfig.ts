// Generates the native projects in a temporary copy and checks permissions and backup settings.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const ALLOWED_ANDROID_PERMISSIONS = ['INTERNET', 'VIBRATE'];

/** Library manifests are merged at build time, so each of these needs an explicit removal. */
const REMOVED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const IOS_USAGE_DESCRIPTIONS = [
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'mazelet-prebuild-'));

function generateNativeProjects(): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function assertFileMatches(relativePath: string, pattern: RegExp): void {
  assert(pattern.test(readProjectFile(relativePath)), `${relativePath} does not match ${pattern}.`);
}

function listPermissions({ manifest }: Manifest, isRemoved: boolean): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function checkAndroidProject(manifest: Manifest): void {
  assert.deepEqual(listPermissions(manifest, false), ALLOWED_ANDROID_PERMISSIONS);
  assert.deepEqual(listPermissions(manifest, true), REMOVED_ANDROID_PERMISSIONS);

  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'false', 'android:allowBackup must be false.');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rulesPath = 'android/app/src/main/res/xml/data_extraction_rules.xml';
  assertFileMatches(rulesPath, /<cloud-backup>\s*<exclude domain="root"/);
  assertFileMatches(rulesPath, /<device-transfer>\s*<exclude domain="root"/);
  assertFileMatches('android/gradle.properties', /^AsyncStorage_db_size_in_MB=\d+$/m);
}

function checkIosProject(): void {
  const usageDescriptions = readProjectFile('ios/Mazelet/Info.plist').match(/\w+UsageDescription/g);
  assert.deepEqual(usageDescriptions?.sort(), IOS_USAGE_DESCRIPTIONS);
  assertFileMatches('ios/Mazelet/AppDelegate.swift', /isExcludedFromBackup = true/);
}

async function checkNativeConfig(): Promise<void> {
  try {
    generateNativeProjects();
    const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
    checkAndroidProject(await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
    checkIosProject();
    console.log('Permissions and backup settings are as expected.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeConfig();
