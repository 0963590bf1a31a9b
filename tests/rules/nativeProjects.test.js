import {execFileSync} from 'node:child_process';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {scripts, version} from '../../package.json';
import {LANGUAGE_CODES} from '../../src/config/languages';

const IOS = 'ios/SentenceMap';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let project;
const read = file => fs.readFileSync(join(project, file), 'utf8');

const prebuild = (variant, platform) =>
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'prebuild',
      '--clean',
      '--no-install',
      '--platform',
      platform,
    ],
    {
      cwd: project,
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_VARIANT: variant,
      },
    },
  );

const androidPermissions = () =>
  read(MANIFEST)
    .match(/<uses-permission .*>/g)
    .filter(line => !line.includes('tools:node="remove"'))
    .map(line => line.match(/permission\.(\w+)/)[1]);

const plistValue = key =>
  read(`${IOS}/Info.plist`).match(`<key>${key}</key>\\s*(.*)`)?.[1];

// In a copy, so that a developer's own native projects are left alone.
beforeAll(() => {
  project = fs.mkdtempSync(join(tmpdir(), 'sentence-map-'));
  for (const file of ['package.json', 'app.config.js']) {
    fs.copyFileSync(file, join(project, file));
  }
  for (const folder of ['node_modules', 'src', 'assets']) {
    fs.symlinkSync(resolve(folder), join(project, folder), 'junction');
  }
  prebuild('release', 'all');
});

afterAll(() => fs.rmSync(project, {recursive: true}));

describe('a release', () => {
  test('asks Android only to add photos, and stays out of its cloud backup', () => {
    expect(androidPermissions()).toEqual(['WRITE_EXTERNAL_STORAGE']);
    expect(read(MANIFEST)).toContain('android:allowBackup="false"');
  });

  test('is never mirrored, which would part words from their threads', () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
    expect(plistValue('ExpoLocalization_supportsRTL')).toBe('<false/>');
  });

  test('has the scenes without which iOS 27 does not launch it', () => {
    expect(plistValue('UISceneDelegateClassName')).toBe(
      '<string>EXExpoAppSceneDelegate</string>',
    );
    expect(read(`${IOS}/AppDelegate.swift`)).toContain(
      'ExpoReactNativeFactoryProvider',
    );
  });

  test('gives iOS a reason for photos alone, in all eight languages', () => {
    const reasons = [
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ];
    const reasonsIn = text => text.match(/\w+UsageDescription/g);
    const translations = LANGUAGE_CODES.map(lang =>
      read(`${IOS}/Supporting/${lang}.lproj/InfoPlist.strings`),
    );
    for (const text of [read(`${IOS}/Info.plist`), ...translations]) {
      expect(reasonsIn(text)).toEqual(reasons);
    }
    expect(new Set(translations).size).toBe(8);
  });

  test('declares that it needs no export licence for encryption', () => {
    expect(plistValue('ITSAppUsesNonExemptEncryption')).toBe('<false/>');
  });

  test('takes both build numbers from the version', () => {
    const [major, minor, patch] = version.split('.').map(Number);
    const number = major * 10000 + minor * 100 + patch;
    expect(plistValue('CFBundleVersion')).toBe(`<string>${number}</string>`);
    expect(read('android/app/build.gradle')).toContain(
      `versionCode ${number}\n`,
    );
  });
});

test('a development build that follows a release may reach the bundler', () => {
  for (const name of ['android', 'ios', 'store-projects']) {
    expect(scripts[name]).toContain('expo prebuild --clean');
  }
  prebuild('development', 'android');
  expect(androidPermissions()).toContain('INTERNET');
});
