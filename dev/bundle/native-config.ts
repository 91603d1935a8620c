import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { z } from 'zod';
import { mobileFolder, type Findings } from './bundles';

const androidPermissions = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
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
const packageSchema = z.object({ dependencies: z.record(z.string(), z.string()) });

/** Generates the native projects in a copy, which leaves a developer's own ones alone. */
export async function checkNativeConfig(): Promise<Findings> {
  const copy = await mkdtemp(`${mobileFolder}/dist/native-`);
  try {
    for (const name of ['package.json', 'app.config.ts', 'assets'])
      await cp(`${mobileFolder}/${name}`, `${copy}/${name}`, { recursive: true });
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
      // Expo looks for the icons from where it runs.
      cwd: copy,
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
  const blocked = namesIn(manifest, /android\.permission\.(\w+)"[^>]*"remove"/g);
  const declared = [manifest, ...(await readLibraryManifests())].flatMap((text) =>
    namesIn(text, /<uses-permission\s+android:name="android\.permission\.(\w+)"/g),
  );
  return {
    'Android asks for what the app uses': differences(
      declared.filter((name) => !blocked.includes(name)),
      androidPermissions,
    ),
    'iOS asks for what the app uses': differences(
      // The development client's own, which it strips from a release build.
      namesIn(infoPlist, usage).filter((name) => name !== 'LocalNetwork'),
      iosPermissions,
    ),
    'iOS explains each permission in Arabic': differences(
      namesIn(await read('ios/Yedina/Supporting/ar.lproj/InfoPlist.strings'), usage),
      iosPermissions,
    ),
    'Both open yedina: links':
      manifest.includes('android:scheme="yedina"') && infoPlist.includes('<string>yedina</string>')
        ? []
        : ['the scheme is missing'],
  };
}

/** Gradle merges these into the app's own, and with them their permissions. */
async function readLibraryManifests(): Promise<string[]> {
  const { dependencies } = packageSchema.parse(
    JSON.parse(await readFile(`${mobileFolder}/package.json`, 'utf8')),
  );
  const paths = Object.keys(dependencies)
    .map((name) => `${mobileFolder}/../node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  return Promise.all(paths.map((path) => readFile(path, 'utf8')));
}

function namesIn(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, name = '']) => name);
}

function differences(found: string[], expected: string[]): string[] {
  return [
    ...found.filter((name) => !expected.includes(name)).map((name) => `${name} is not needed`),
    ...expected.filter((name) => !found.includes(name)).map((name) => `${name} is missing`),
  ];
}
