import {readFileSync} from 'node:fs';

const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');

function getPermissions(pattern) {
  return [...manifest.matchAll(pattern)].map(([, name]) => name);
}

it('requests only the permissions that the app uses', () => {
  expect(getPermissions(/android\.permission\.(\w+)" \/>/g)).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'VIBRATE',
  ]);
});

it('removes the unused permissions that libraries merge in', () => {
  expect(getPermissions(/android\.permission\.(\w+)" tools:node="remove"/g)).toEqual([
    'ACCESS_WIFI_STATE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

it('declares no background component', () => {
  expect(manifest).not.toMatch(/<(service|receiver)\b/);
});

it('turns off backup and device transfer', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
});

it('signs a release with the release key', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

it.each([
  ['PlayServicesLocationManager', 'Location not available (FusedLocationProvider/settings).'],
  ['AndroidLocationManager', 'No location provider available.'],
])('finds in %s the message that the app reads as location off', (className, message) => {
  const sourceDirectory =
    'node_modules/@react-native-community/geolocation/android/src/main/java/com/reactnativecommunity/geolocation';

  expect(readFileSync(`${sourceDirectory}/${className}.java`, 'utf8')).toContain(`"${message}"`);
});
