import { execSync } from 'node:child_process';

import { Platform } from 'react-native';

const env = {
  ...process.env,
  APP_VARIANT: '',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { env })
);

if (Platform.OS === 'android') {
  test('the release manifest asks only to vibrate, and keeps backup on', () => {
    const { manifest } = config._internal.modResults.android.manifest;
    const asked = manifest['uses-permission']
      .map(({ $ }) => $)
      .filter((one) => one['tools:node'] !== 'remove');
    expect(asked.map((one) => one['android:name'])).toEqual([
      'android.permission.VIBRATE',
    ]);
    expect(manifest.application[0].$['android:allowBackup']).toBe('true');
  });
} else {
  test('it adopts the scene life cycle, without which iOS 27 stops it', () => {
    const { infoPlist } = config._internal.modResults.ios;
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations'
    );
  });

  test('the privacy manifest declares no collection and no tracking', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
    expect(config.ios.bundleIdentifier).toBe(config.android.package);
  });
}
