import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { mobileFolder, type Findings } from './bundles';

const androidPermissions = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'RECORD_AUDIO',
  'VIBRATE',
];
const iosPermissions = [
  'Camera',
  'LocationWhenInUse',
  'Microphone',
  'PhotoLibrary',
  'SpeechRecognition',
];

/** Generates the native projects in a copy, which leaves a developer's own ones alone. */
export async function checkNativeConfig(): Promise<Findings> {
  const copy = await mkdtemp(`${mobileFolder}/dist/native-`);
  try {
    for (const name of ['package.json', 'app.config.ts', 'assets'])
      await cp(`${mobileFolder}/${name}`, `${copy}/${name}`, { recursive: true });
    execFileSync('npx', ['expo', 'prebuild', copy, '--no-install'], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    return await inspectProjects((path) => readFile(`${copy}/${path}`, 'utf8'));
  } finally {
    await rm(copy, { recursive: true });
  }
}

async function inspectProjects(read: (path: string) => Promise<string>): Promise<Findings> {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const infoPlist = await read('ios/Yedina/Info.plist');
  const usage = /NS(\w+)UsageDescription/g;
  return {
    'Android asks for what the app uses': differences(
      manifest,
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
      androidPermissions,
    ),
    'iOS asks for what the app uses': differences(infoPlist, usage, iosPermissions),
    'iOS explains each permission in Arabic': differences(
      await read('ios/Yedina/Supporting/ar.lproj/InfoPlist.strings'),
      usage,
      iosPermissions,
    ),
    'Both open yedina: links':
      manifest.includes('android:scheme="yedina"') && infoPlist.includes('<string>yedina</string>')
        ? []
        : ['the scheme is missing'],
  };
}

function differences(text: string, pattern: RegExp, expected: string[]): string[] {
  const found = [...text.matchAll(pattern)].map(([, name = '']) => name);
  return [
    ...found.filter((name) => !expected.includes(name)).map((name) => `${name} is not needed`),
    ...expected.filter((name) => !found.includes(name)).map((name) => `${name} is missing`),
  ];
}
