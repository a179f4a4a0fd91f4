// Generates the Android and iOS projects in a temporary directory and checks their configuration.
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGES } from '@/domain/language';
import { REPOSITORY_DIRECTORY, runExpoCli } from '@dev/expo-cli';

const BUNDLE_IDENTIFIER = 'app.decimark.meter';
const INTERNET = 'android.permission.INTERNET';

/** Declared by Maven dependencies, whose manifests are not in node_modules. */
const MAVEN_PERMISSIONS = [
  // AndroidX Media3, through expo-audio.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
  // Play Install Referrer, through expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'decimark-prebuild-'));
const resolveOutput = (filePath: string) => path.join(outputDirectory, filePath);
const readOutput = (filePath: string) => readFileSync(resolveOutput(filePath), 'utf8');
const resolveManifest = (sourceSet: string) =>
  resolveOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`);

function listLibraryManifests(): string[] {
  const modulesDirectory = path.join(REPOSITORY_DIRECTORY, 'node_modules');
  return readdirSync(modulesDirectory)
    .flatMap((name) =>
      name.startsWith('@')
        ? readdirSync(path.join(modulesDirectory, name)).map((child) => path.join(name, child))
        : [name],
    )
    .flatMap((name) =>
      ['android', 'ReactAndroid'].map((directory) =>
        path.join(modulesDirectory, name, directory, 'src/main/AndroidManifest.xml'),
      ),
    )
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Applies the manifest merger's rule for permissions: each source set overrides what precedes it. */
async function mergePermissions(buildType: 'debug' | 'release'): Promise<string[]> {
  const permissions = new Set(MAVEN_PERMISSIONS);
  const manifestPaths = [
    ...listLibraryManifests(),
    resolveManifest('main'),
    resolveManifest(buildType),
  ];
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

async function readApplication() {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(resolveManifest('main'));
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

before(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), resolveOutput(name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    resolveOutput('node_modules'),
    'junction',
  );
  const templatePath = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/template.tgz');
  await runExpoCli(['prebuild', '--no-install', '--template', templatePath], outputDirectory);
});

after(() => rmSync(outputDirectory, { recursive: true }));

describe('Android project', () => {
  test('releases with only the microphone, audio settings and vibration permissions', async () => {
    assert.deepEqual(await mergePermissions('release'), [
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  test('keeps INTERNET in development builds', async () => {
    assert.ok((await mergePermissions('debug')).includes(INTERNET));
  });

  test('disables backup', async () => {
    assert.equal((await readApplication()).$['android:allowBackup'], 'false');
  });

  test('declares no service', async () => {
    assert.equal((await readApplication()).service, undefined);
  });

  test('is portrait only', async () => {
    const [activity] = (await readApplication()).activity ?? [];
    assert.equal(activity?.$['android:screenOrientation'], 'portrait');
  });

  test('has its application id', () => {
    assert.ok(
      readOutput('android/app/build.gradle').includes(`applicationId '${BUNDLE_IDENTIFIER}'`),
    );
  });

  test('has dark system bars', () => {
    const sourceDirectory = `android/app/src/main/java/${BUNDLE_IDENTIFIER.replaceAll('.', '/')}`;
    assert.match(readOutput(`${sourceDirectory}/MainApplication.kt`), /MODE_NIGHT_YES/);
    assert.match(
      readOutput('android/app/src/main/res/values/styles.xml'),
      /windowLightStatusBar">false/,
    );
  });

  test('has an adaptive icon with a monochrome layer', () => {
    assert.match(
      readOutput('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
      /<monochrome /,
    );
  });

  test('lists every language', () => {
    const localeConfig = readOutput('android/app/src/main/res/xml/locales_config.xml');
    assert.deepEqual(localeConfig.match(/(?<=android:name=")[^"]+/g), LANGUAGES);
  });
});

describe('iOS project', () => {
  const readInfoPlist = () => plist.parse(readOutput('ios/Decimark/Info.plist'));

  test('has no background mode', () => {
    assert.equal(readInfoPlist().UIBackgroundModes, undefined);
  });

  test('excludes the database from backups', () => {
    assert.match(readOutput('ios/Decimark/AppDelegate.swift'), /isExcludedFromBackup = true/);
  });

  test('asks only for the microphone', () => {
    const usageKeys = Object.keys(readInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(usageKeys, ['NSMicrophoneUsageDescription']);
  });

  test('has a privacy manifest without tracking or collected data', () => {
    const manifest = plist.parse(readOutput('ios/Decimark/PrivacyInfo.xcprivacy'));
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    assert.notDeepEqual(manifest.NSPrivacyAccessedAPITypes, []);
  });

  test('is portrait only', () => {
    assert.doesNotMatch(readInfoPlist().UISupportedInterfaceOrientations.join(), /Landscape/);
  });

  test('has its bundle identifier', () => {
    assert.ok(readOutput('ios/Decimark.xcodeproj/project.pbxproj').includes(BUNDLE_IDENTIFIER));
  });

  test('has dark system bars', () => {
    assert.equal(readInfoPlist().UIUserInterfaceStyle, 'Dark');
    assert.equal(readInfoPlist().UIStatusBarStyle, 'UIStatusBarStyleLightContent');
  });

  test('lists every language', () => {
    assert.deepEqual(readInfoPlist().CFBundleLocalizations, LANGUAGES);
  });

  test('explains the microphone permission in every language', () => {
    for (const language of LANGUAGES) {
      const strings = readOutput(`ios/Decimark/Supporting/${language}.lproj/InfoPlist.strings`);
      assert.match(strings, /NSMicrophoneUsageDescription"? = ".*Decimark/);
    }
  });
});
