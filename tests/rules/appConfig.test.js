import {execFileSync} from 'node:child_process';
import {LANGUAGE_CODES} from '../../src/config/languages';

const resolve = variant =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [
        require.resolve('expo/bin/cli'),
        'config',
        '--type',
        'introspect',
        '--json',
      ],
      {
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          APP_VARIANT: variant,
        },
      },
    ),
  );

const manifestOf = config =>
  config._internal.modResults.android.manifest.manifest;

const permissionsOf = config =>
  manifestOf(config)
    ['uses-permission'].filter(({$}) => $['tools:node'] !== 'remove')
    .map(({$}) => $['android:name']);

describe('a release', () => {
  const config = resolve('');

  test('asks Android only to add photos, and stays out of its cloud backup', () => {
    expect(permissionsOf(config)).toEqual([
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifestOf(config).application[0].$['android:allowBackup']).toBe(
      'false',
    );
  });

  test('is never mirrored, which would part words from their threads', () => {
    const strings =
      config._internal.modResults.android.strings.resources.string;
    expect(
      strings.find(({$}) => $.name === 'ExpoLocalization_supportsRTL')._,
    ).toBe('false');
  });

  test('asks iOS only to add photos, and says why in all eight languages', () => {
    const asked = Object.keys(config._internal.modResults.ios.infoPlist).filter(
      key => key.endsWith('UsageDescription'),
    );
    expect(asked).toEqual(['NSPhotoLibraryAddUsageDescription']);
    const reasons = LANGUAGE_CODES.map(
      lang => config.locales[lang].ios[asked[0]],
    );
    expect(new Set(reasons.filter(Boolean)).size).toBe(8);
  });
});

test('a development build may reach the bundler', () => {
  expect(permissionsOf(resolve('development'))).toContain(
    'android.permission.INTERNET',
  );
});
