// Generates the native projects in a temporary directory and checks their configuration.
// Gradle merges the libraries' manifests later, so their permissions do not appear here.
/* eslint-disable @typescript-eslint/no-floating-promises -- node:test awaits its own tests. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const INPUT_PATHS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.js',
  'src/theme/tokens.json',
];
const INFO_PLIST = 'ios/Homebrew/Info.plist';
const ENTITLEMENTS = 'ios/Homebrew/Homebrew.entitlements';
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const DATABASE_RULE = '<include domain="database" path="."/>';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'homebrew-prebuild-'));

/** Returns the file's text without the whitespace around XML tags. */
function readOutput(relativePath: string): string {
  const text = fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
  return text.replace(/>\s+</g, '><').replaceAll(' />', '/>');
}

function assertIncludes(relativePath: string, expected: string): void {
  assert.ok(readOutput(relativePath).includes(expected), `${relativePath} lacks ${expected}`);
}

function assertExcludes(relativePath: string, unexpected: string): void {
  assert.ok(!readOutput(relativePath).includes(unexpected), `${relativePath} has ${unexpected}`);
}

function formatRemoval(permission: string): string {
  return `<uses-permission android:name="${permission}" tools:node="remove"/>`;
}

function getLinkedPackageNames(platform: string): string[] {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'react-native-config', '--json', '-p', platform],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  return Object.keys((JSON.parse(json) as { dependencies: object }).dependencies);
}

before(() => {
  for (const inputPath of INPUT_PATHS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, inputPath), path.join(outputDirectory, inputPath), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], outputDirectory);
});

after(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

describe('iOS', () => {
  test('is entitled to its iCloud Documents container', () => {
    const containers = '<array><string>iCloud.com.homebrewbatchtracker.app</string></array>';
    assertIncludes(ENTITLEMENTS, `icloud-container-identifiers</key>${containers}`);
    assertIncludes(ENTITLEMENTS, `ubiquity-container-identifiers</key>${containers}`);
    assertIncludes(ENTITLEMENTS, 'icloud-services</key><array><string>CloudDocuments</string>');
  });

  test('shows the container in the Files app', () => {
    assertIncludes(INFO_PLIST, '<key>NSUbiquitousContainerIsDocumentScopePublic</key><true/>');
  });

  test('includes the log in the device backup', () => {
    assertIncludes(INFO_PLIST, '<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
  });

  test('explains camera access', () => {
    assertIncludes(INFO_PLIST, '<key>NSCameraUsageDescription</key><string>Take photos of');
  });

  test('has no microphone access', () => {
    assertExcludes(INFO_PLIST, 'NSMicrophoneUsageDescription');
  });

  test('has no push entitlement', () => {
    assertExcludes(ENTITLEMENTS, 'aps-environment');
  });

  test('links react-native-cloud-storage', () => {
    assert.ok(getLinkedPackageNames('ios').includes('react-native-cloud-storage'));
  });
});

describe('Android', () => {
  test('raises the AsyncStorage size limit', () => {
    assertIncludes('android/gradle.properties', '\nAsyncStorage_db_size_in_MB=256');
  });

  test('does not mirror the layout', () => {
    assertIncludes(MAIN_MANIFEST, 'android:supportsRtl="false"');
  });

  test('enables Auto Backup with rules in both formats', () => {
    assertIncludes(MAIN_MANIFEST, 'android:allowBackup="true"');
    assertIncludes(MAIN_MANIFEST, 'android:fullBackupContent="@xml/backup_rules"');
    assertIncludes(MAIN_MANIFEST, 'android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  test('limits cloud backup to the database', () => {
    assertIncludes(
      `${RESOURCES}/xml/backup_rules.xml`,
      `<full-backup-content>${DATABASE_RULE}</full-backup-content>`,
    );
    assertIncludes(
      `${RESOURCES}/xml/data_extraction_rules.xml`,
      `<cloud-backup>${DATABASE_RULE}</cloud-backup>`,
    );
  });

  test('includes photos in a device-to-device transfer', () => {
    const rules = `${DATABASE_RULE}<include domain="file" path="photos"`;
    assertIncludes(
      `${RESOURCES}/xml-v28/backup_rules.xml`,
      `${rules} requireFlags="deviceToDeviceTransfer"/>`,
    );
    assertIncludes(`${RESOURCES}/xml/data_extraction_rules.xml`, `<device-transfer>${rules}/>`);
  });

  for (const permission of [
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ]) {
    test(`removes ${permission}`, () => {
      assertIncludes(MAIN_MANIFEST, formatRemoval(permission));
    });
  }

  test('removes INTERNET from release builds only', () => {
    assertIncludes(RELEASE_MANIFEST, formatRemoval('android.permission.INTERNET'));
    assertIncludes(MAIN_MANIFEST, '<uses-permission android:name="android.permission.INTERNET"/>');
  });

  test('keeps the storage permission that the camera needs on Android 7 to 9', () => {
    assertIncludes(MAIN_MANIFEST, 'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"');
  });

  test('leaves predictive back off, which would bypass the unsaved-changes prompt', () => {
    assertIncludes(MAIN_MANIFEST, 'android:enableOnBackInvokedCallback="false"');
  });

  test('does not link react-native-cloud-storage', () => {
    assert.ok(!getLinkedPackageNames('android').includes('react-native-cloud-storage'));
  });
});
