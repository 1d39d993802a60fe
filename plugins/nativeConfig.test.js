const { AndroidConfig } = require('expo/config-plugins');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const packageLock = require('../package-lock.json');

const PROJECT_ROOT = path.join(__dirname, '..');

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_ROOT, env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges these into the app's manifest; introspection does not. */
function readLibraryManifests() {
  const manifestPaths = Object.keys(packageLock.packages)
    .map((directory) => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function listMergedPermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map((entry) => entry.$['android:name']));
  entries
    .filter((entry) => entry.$['tools:node'] === 'remove')
    .forEach((entry) => names.delete(entry.$['android:name']));
  return [...names].sort();
}

const { android, ios } = introspectConfig();

describe('Android manifest', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);

  it('has only the permissions in use, with those of libraries merged', async () => {
    expect(listMergedPermissions([android.manifest, ...(await readLibraryManifests())])).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it('disallows backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('keeps a left-to-right layout in every locale', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
  });

  it('refers to the rules that exclude device transfer', () => {
    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });
});

describe('iOS configuration', () => {
  it('has only the purpose strings in use', () => {
    const entries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription:
        'Phasewell uses the camera to take your progress photos. They stay out of your camera roll.',
      NSFaceIDUsageDescription: 'Phasewell uses Face ID so that only you can open your records.',
      NSPhotoLibraryUsageDescription:
        'Phasewell opens your library so you can choose progress photos. It copies only the ones you pick.',
      // A build phase of expo-dev-launcher removes its default string from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  it('has no entitlements', () => {
    expect(ios.entitlements).toEqual({});
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not set %s', (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  });
});
