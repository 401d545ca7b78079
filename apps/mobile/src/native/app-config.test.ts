import { execFileSync } from 'node:child_process';
import path from 'node:path';

interface ManifestElement {
  $: Record<string, string>;
}

/** Runs the config plugins, as `expo prebuild` does, and returns the files that they would write. */
function introspectNativeProjects() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    },
  );
  const { ios, android } = JSON.parse(output.toString())._internal.modResults;
  return { infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

const { infoPlist, manifest } = introspectNativeProjects();

describe('the native projects', () => {
  it('acceptance check 7: declare background audio on iOS', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('acceptance check 7: declare a media playback service on Android', () => {
    const services = manifest.application[0].service.map(({ $ }: ManifestElement) => $);

    expect(services).toEqual([
      {
        'android:name': 'expo.modules.audio.service.AudioControlsService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaPlayback',
      },
    ]);
  });

  it('request only the Android permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }: ManifestElement) => $['tools:node'] !== 'remove')
      .map(({ $ }: ManifestElement) => $['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  it('request no iOS privacy permission', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('register the URL scheme of the sign-in redirect', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('portfoliobrief');
    expect(JSON.stringify(manifest.application[0].activity)).toContain(
      '"android:scheme":"portfoliobrief"',
    );
  });
});
