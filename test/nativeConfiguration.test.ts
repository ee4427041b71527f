import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { name as appName, version as displayedVersion } from '../app.json';
import { version } from '../package.json';

const PROJECT_ROOT = path.join(__dirname, '..');

function readText(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function listCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

it('shows the version of package.json in Settings', () => {
  expect(displayedVersion).toBe(version);
});

describe('Android', () => {
  const buildScript = readText('android/app/build.gradle');
  const mainManifest = readText('android/app/src/main/AndroidManifest.xml');

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it('starts the component that index.js registers', () => {
    expect(
      readText('android/app/src/main/java/com/fractally/app/MainActivity.kt'),
    ).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  it('removes the network and storage permissions from the release build', () => {
    expect(
      listCaptures(
        readText('android/app/src/release/AndroidManifest.xml'),
        /"android\.permission\.(\w+)"\s+tools:node="remove"/g,
      ),
    ).toEqual(['INTERNET', 'WRITE_EXTERNAL_STORAGE', 'READ_EXTERNAL_STORAGE']);
  });

  it('requests only the vibration permission besides the network', () => {
    expect(listCaptures(mainManifest, /"android\.permission\.(\w+)"/g)).toEqual(
      ['INTERNET', 'VIBRATE'],
    );
  });

  it('disables cloud backup', () => {
    expect(mainManifest).toContain('android:allowBackup="false"');
  });

  it('uses the debug key for the debug build only', () => {
    expect(
      listCaptures(buildScript, /(\w+) \{[^{}]*signingConfigs\.debug/g),
    ).toEqual(['debug']);
  });
});

describe('iOS', () => {
  const project = readText('ios/FracTally.xcodeproj/project.pbxproj');
  const infoPlist = readText('ios/FracTally/Info.plist');
  const resourceNames = listCaptures(project, /\/\* (\S+) in Resources \*\/,/g);
  const fontNames = readdirSync(
    path.join(PROJECT_ROOT, 'src/assets/fonts'),
  ).filter(name => name.endsWith('.ttf'));

  it('has the version of package.json in both configurations', () => {
    expect(listCaptures(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });

  it('starts the component that index.js registers', () => {
    expect(readText('ios/FracTally/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  it('registers every bundled font and the icon font', () => {
    expect(
      listCaptures(infoPlist, /<string>(.+\.ttf)<\/string>/g).sort(),
    ).toEqual(['Feather.ttf', ...fontNames].sort());
  });

  it('copies the bundled fonts and the privacy manifest into the app', () => {
    expect(resourceNames).toEqual(
      expect.arrayContaining([...fontNames, 'PrivacyInfo.xcprivacy']),
    );
  });

  it('keeps the database out of the Documents directory', () => {
    expect(infoPlist).toMatch(
      /<key>RNNitroSQLite_DatabaseLocation<\/key>\s*<string>ApplicationSupport</,
    );
  });

  it('receives opened files as copies, because the app deletes them', () => {
    expect(infoPlist).toMatch(
      /<key>LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/,
    );
  });

  it('has a 1024 px icon without an alpha channel', () => {
    const png = readFileSync(
      path.join(
        PROJECT_ROOT,
        'ios/FracTally/Images.xcassets/AppIcon.appiconset/AppIcon.png',
      ),
    );
    const RGB_COLOR_TYPE = 2;

    // The offsets are those of the PNG header chunk.
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({
      width: 1024,
      height: 1024,
      colorType: RGB_COLOR_TYPE,
    });
  });
});
