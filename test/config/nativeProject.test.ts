import fs from 'node:fs';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { LANGUAGES } from '../../src/domain/records';
import { mergePermissions, NativeProject } from './nativeProject';

const PREBUILD_TIMEOUT_MS = 240_000;
const ANDROID_ONLY_PACKAGES = [
  'react-native-audio-api',
  'react-native-notify-kit',
  'react-native-volume-manager',
];
const CAMERA_PACKAGES = [
  'hotalumi-device',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-vision-camera',
  'react-native-vision-camera-face-detector',
];

let project: NativeProject;

beforeAll(async () => {
  project = new NativeProject();
  await project.runPrebuild();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => project.removeDirectory());

describe('generated Android project', () => {
  const RELEASE_PERMISSIONS = [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CAMERA',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WAKE_LOCK',
  ];
  let libraries: Awaited<ReturnType<NativeProject['resolveLinkedLibraries']>>;

  const getManifestPath = (sourceSet: string) =>
    project.resolvePath(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  const getPermissions = (buildType: string) =>
    mergePermissions([...libraries.manifestPaths, ...['main', buildType].map(getManifestPath)]);
  const readMainManifest = () =>
    AndroidConfig.Manifest.readAndroidManifestAsync(getManifestPath('main'));
  const readApplication = async () =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(await readMainManifest());

  beforeAll(async () => {
    libraries = await project.resolveLinkedLibraries('android');
  });

  test('links the local module and every native library', () => {
    expect(libraries.packageNames).toEqual(
      expect.arrayContaining([...CAMERA_PACKAGES, ...ANDROID_ONLY_PACKAGES]),
    );
  });

  test('a release build has only the allowed permissions, although libraries add others', async () => {
    expect(await mergePermissions(libraries.manifestPaths)).toEqual(
      expect.arrayContaining(['INTERNET', 'VIBRATE', 'READ_EXTERNAL_STORAGE']),
    );
    expect(await getPermissions('release')).toEqual(RELEASE_PERMISSIONS);
  });

  test('a debug build adds only what Metro and its overlay need', async () => {
    expect(await getPermissions('debug')).toEqual(
      [...RELEASE_PERMISSIONS, 'INTERNET', 'SYSTEM_ALERT_WINDOW'].sort(),
    );
  });

  test.each(['RECORD_AUDIO', 'ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION', 'VIBRATE'])(
    'no Maven dependency can add %s',
    async (name) => {
      expect((await readMainManifest()).manifest['uses-permission']).toContainEqual({
        $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
      });
    },
  );

  test('declares one service, of the camera type', async () => {
    expect((await readApplication()).service?.map((service) => service.$)).toEqual([
      {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'camera',
      },
    ]);
  });

  test('excludes clips and records from cloud backup and device transfer', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = project.readText('android/app/src/main/res/xml/data_extraction_rules.xml');
    const exclude = expect.arrayContaining(
      ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ $: { domain, path: '.' } })),
    );
    expect(await XML.parseXMLAsync(rules)).toEqual({
      'data-extraction-rules': { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] },
    });
  });

  test('rotation, the theme and the language do not destroy the Activity', async () => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(await readMainManifest());
    expect(activity['android:screenOrientation']).toBe('unspecified');
    expect(activity['android:configChanges']?.split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'uiMode', 'locale']),
    );
  });

  test('sets the minimum API level, the database limit and the audio build flags', () => {
    expect(project.readText('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining([
        'android.minSdkVersion=26',
        'AsyncStorage_db_size_in_MB=512',
        'disableAudioapiFFmpeg=true',
        'disableAudioapiStaticExternalLibs=true',
      ]),
    );
  });

  test('has the drawable that the notification names', () => {
    const drawables = fs.readdirSync(
      project.resolvePath('android/app/src/main/res/drawable-xhdpi'),
    );
    expect(drawables).toContain('notification_icon.png');
  });
});

describe('generated iOS project', () => {
  const USAGE_KEYS = ['NSCameraUsageDescription', 'NSFaceIDUsageDescription'];

  function readPlistKeys(fileName: string): string[] {
    return project.readText(`ios/Hotalumi/${fileName}`).match(/(?<=<key>)[^<]+/g) ?? [];
  }

  test('asks only for the camera and Face ID, and has no entitlement', () => {
    expect(readPlistKeys('Info.plist').filter((key) => key.includes('Usage'))).toEqual(USAGE_KEYS);
    expect(readPlistKeys('Hotalumi.entitlements')).toEqual([]);
  });

  test('adopts the scene life cycle, without which an Xcode 27 build does not launch', () => {
    expect(project.readText('ios/Hotalumi/Info.plist')).toMatch(
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
    );
    const appDelegate = project.readText('ios/Hotalumi/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test.each([
    'UIBackgroundModes',
    'UIFileSharingEnabled',
    'LSSupportsOpeningDocumentsInPlace',
    // AsyncStorage excludes its data from backups unless this key overrides it.
    'RCTAsyncStorageExcludeFromBackup',
  ])('leaves %s unset', (key) => {
    expect(readPlistKeys('Info.plist')).not.toContain(key);
  });

  test('has its own text for each permission prompt in each language', () => {
    const lines = LANGUAGES.flatMap((language) => {
      const locale = language === 'zh' ? 'zh-Hans' : language;
      const filePath = `ios/Hotalumi/Supporting/${locale}.lproj/InfoPlist.strings`;
      return project.readText(filePath).split('\n');
    });
    expect(lines.map((line) => /^(\w+) = "[^"]+";$/.exec(line)?.[1])).toEqual(
      LANGUAGES.flatMap(() => USAGE_KEYS),
    );
    expect(new Set(lines).size).toBe(lines.length);
  });

  test('links the camera libraries and none of the Android-only ones', async () => {
    const { packageNames } = await project.resolveLinkedLibraries('ios');
    expect(packageNames).toEqual(expect.arrayContaining(CAMERA_PACKAGES));
    expect(packageNames.filter((name) => ANDROID_ONLY_PACKAGES.includes(name))).toEqual([]);
  });
});
