// Generates the iOS and Android projects in a temporary directory, with and without Firebase, and checks them.
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import englishTexts from '../../locales/en.json';
import { LANGUAGES, type Language } from '../../protocol/languages';
import { runExpo } from './expoCli';

const CONFIG_SOURCES = ['app.config.ts', 'assets', 'locales', 'package.json'];
const FIREBASE_FILES = {
  GOOGLE_SERVICES_JSON: 'google-services.json',
  GOOGLE_SERVICES_PLIST: 'GoogleService-Info.plist',
};
const USAGE_DESCRIPTION_PATTERN = /<key>(NS\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g;

function checkPermissionTexts(iosDirectory: string, language: Language): void {
  const sourcePath = `locales/${language}.json`;
  const texts: Record<string, string> = JSON.parse(readFileSync(sourcePath, 'utf8')).ios;
  assert.deepEqual(Object.keys(texts), Object.keys(englishTexts.ios), `${sourcePath} differs from en.json`);
  // Expo writes these texts into InfoPlist.strings without escaping.
  assert.doesNotMatch(Object.values(texts).join(), /["\\]/, `${sourcePath} has a quote or a backslash`);

  const stringsPath = path.join(iosDirectory, `Benchtag/Supporting/${language}.lproj/InfoPlist.strings`);
  const strings = readFileSync(stringsPath, 'utf8');
  for (const [key, text] of Object.entries(texts))
    assert(strings.includes(text), `${stringsPath} lacks ${key}`);
}

function checkIosProject(directory: string, hasFirebase: boolean): void {
  const infoPlist = readFileSync(path.join(directory, 'Benchtag/Info.plist'), 'utf8');
  assert.match(infoPlist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>fixlog<\/string>/);
  assert.doesNotMatch(infoPlist, /<string>audio<\/string>/, 'Info.plist enables background audio');
  assert.match(infoPlist, /<key>ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);

  const usageDescriptions = [...infoPlist.matchAll(USAGE_DESCRIPTION_PATTERN)]
    .map(([, key, text]) => [key, text])
    // expo-dev-client adds this key, and a build phase that removes it from releases.
    .filter(([key]) => key !== 'NSLocalNetworkUsageDescription');
  assert.deepEqual(Object.fromEntries(usageDescriptions), englishTexts.ios);
  for (const language of LANGUAGES) checkPermissionTexts(directory, language);

  const appDelegate = readFileSync(path.join(directory, 'Benchtag/AppDelegate.swift'), 'utf8');
  assert.equal(appDelegate.includes('FirebaseApp.configure()'), hasFirebase);
}

async function checkAndroidProject(directory: string, hasFirebase: boolean): Promise<void> {
  const manifestPath = path.join(directory, 'app/src/main/AndroidManifest.xml');
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  assert(AndroidConfig.Scheme.hasScheme('fixlog', androidManifest), 'The manifest lacks the fixlog scheme');

  const permissions = (androidManifest.manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isRemoved: $['tools:node'] === 'remove',
  }));
  // The removal also overrides library manifests, which Gradle merges into this one.
  assert.deepEqual(
    permissions.filter(({ name }) => /RECORD_AUDIO|MICROPHONE|MEDIA_PLAYBACK|LOCATION/.test(name)),
    [{ name: 'android.permission.RECORD_AUDIO', isRemoved: true }],
  );
  assert.equal(permissions.find(({ name }) => name === 'android.permission.CAMERA')?.isRemoved, false);

  const strings = readFileSync(path.join(directory, 'app/src/main/res/values/strings.xml'), 'utf8');
  assert.match(strings, /name="ExpoLocalization_supportsRTL"[^>]*>false</);

  const buildScript = readFileSync(path.join(directory, 'app/build.gradle'), 'utf8');
  assert.equal(buildScript.includes('com.google.firebase.crashlytics'), hasFirebase);
}

async function checkBuildVariant({ hasFirebase }: { hasFirebase: boolean }): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'benchtag-prebuild-'));
  try {
    for (const source of CONFIG_SOURCES) cpSync(source, path.join(directory, source), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
    writeFileSync(path.join(directory, FIREBASE_FILES.GOOGLE_SERVICES_JSON), '{}');
    writeFileSync(path.join(directory, FIREBASE_FILES.GOOGLE_SERVICES_PLIST), '<plist><dict/></plist>');

    await runExpo(['prebuild', '--no-install'], {
      projectDirectory: directory,
      environment: hasFirebase ? FIREBASE_FILES : {},
    });
    checkIosProject(path.join(directory, 'ios'), hasFirebase);
    await checkAndroidProject(path.join(directory, 'android'), hasFirebase);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

async function checkNativeProjects(): Promise<void> {
  await checkBuildVariant({ hasFirebase: false });
  await checkBuildVariant({ hasFirebase: true });
  console.log('The scheme, the permissions and their texts are as expected');
}

void checkNativeProjects();
