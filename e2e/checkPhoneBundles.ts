import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { EXPO_CLI_PATH } from '../dev/server/expo.ts';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');
const MAX_BUNDLE_BYTES = 9_000_000;

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfig {
  ios: Record<'infoPlist' | 'entitlements', Record<string, unknown>>;
  android: { manifest: { manifest: Record<'uses-permission' | 'application', ManifestElement[]> } };
}

function runExpo(...cliArguments: string[]): string {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://api.kerteriz.example',
  };
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    env,
    encoding: 'utf8',
  });
}

function findBundle(platform: string): string {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`, { cwd: MOBILE_DIRECTORY });
  assert.ok(bundlePath, `expo export wrote no Hermes bundle for ${platform}`);
  return path.join(MOBILE_DIRECTORY, bundlePath);
}

describe('production Hermes bundles', () => {
  before(() => runExpo('export', '--platform', 'ios', '--platform', 'android', '--source-maps'));

  for (const platform of ['ios', 'android']) {
    // Hermes stores some strings as UTF-16, so the source map is checked instead of the bytecode.
    it(`contain no dev or test file on ${platform}`, () => {
      const { sources } = JSON.parse(readFileSync(`${findBundle(platform)}.map`, 'utf8')) as { sources: string[] };
      const projectSources = sources.filter((source) => !source.includes('node_modules/'));

      assert.ok(projectSources.some((source) => source.endsWith('mobile/index.tsx')));
      assert.deepEqual(
        projectSources.filter((source) => /(^|\/)(dev|test|__tests__)\//.test(source)),
        [],
      );
    });

    it(`stay within ${MAX_BUNDLE_BYTES} bytes on ${platform}`, (context) => {
      const byteCount = statSync(findBundle(platform)).size;
      context.diagnostic(`${platform}: ${byteCount} bytes`);

      assert.ok(byteCount <= MAX_BUNDLE_BYTES);
    });
  }
});

describe('native configuration', () => {
  const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json')) as {
    _internal: { modResults: NativeConfig };
  };
  const { ios, android } = config._internal.modResults;

  it('asks iOS only for the microphone', () => {
    assert.deepEqual(
      Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
      ['NSMicrophoneUsageDescription'],
    );
  });

  it('has no iOS entitlement besides the app group of the share extension', () => {
    assert.deepEqual(Object.keys(ios.entitlements), ['com.apple.security.application-groups']);
  });

  it('registers no URL scheme or Bonjour service of the dev client', () => {
    assert.doesNotMatch(JSON.stringify([ios.infoPlist, android.manifest]), /exp\+kerteriz|_expo\._tcp/);
  });

  it('declares only the Android permissions that the app uses', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

    assert.deepEqual(permissions.sort(), ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO', 'VIBRATE']);
  });

  it('keeps app data out of Android backups', () => {
    assert.equal(android.manifest.manifest.application[0]?.$['android:allowBackup'], 'false');
  });

  // Android 12 and later ignore allowBackup in a device transfer. These rules leave out databases, files and the token.
  it('keeps account data out of Android device transfers', () => {
    assert.equal(
      android.manifest.manifest.application[0]?.$['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    );
  });
});
