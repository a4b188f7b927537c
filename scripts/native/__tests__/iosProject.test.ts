/** @jest-environment node */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { PNG } from 'pngjs';
import { version } from '../../../package.json';
import { FONT_FAMILIES } from '../../../src/theme/typography';

const FONT_FILES = Object.values(FONT_FAMILIES).map(family => `${family}.ttf`);

const project = XcodeProject.open('ios/Naqous.xcodeproj/project.pbxproj');
const target = project.rootObject.props.targets[0] as PBXNativeTarget;

function readPlist(fileName: string): Record<string, unknown> {
  return plist.parse(readFileSync(`ios/Naqous/${fileName}`, 'utf8'));
}

it('packages the tiles, fonts, translations and privacy manifest', () => {
  const resourceNames = target
    .getResourcesBuildPhase()
    .props.files.map(file => file.props.fileRef?.props.name);
  expect(resourceNames).toEqual(
    expect.arrayContaining([
      ...FONT_FILES,
      'tiles',
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

it('refers only to source files that exist', () => {
  const missingPaths = [...project.values()]
    .filter(PBXFileReference.is)
    .map(reference => reference.props.path ?? '')
    .filter(filePath => /^(Naqous|\.\.\/assets\/fonts)\//.test(filePath))
    .filter(filePath => !existsSync(path.join('ios', filePath)));
  expect(missingPaths).toEqual([]);
});

it('has the version of package.json', () => {
  const versions =
    target.props.buildConfigurationList.props.buildConfigurations.map(
      configuration => configuration.props.buildSettings.MARKETING_VERSION,
    );
  expect(versions).toEqual([version, version]);
});

it('registers the fonts of the theme', () => {
  expect(readPlist('Info.plist').UIAppFonts).toEqual(FONT_FILES);
});

it.each(['en', 'ar'])(
  'translates the name and every permission text into %s',
  language => {
    const expectedKeys = Object.keys(readPlist('Info.plist')).filter(key =>
      /DisplayName$|UsageDescription$/.test(key),
    );
    const strings = readFileSync(
      `ios/Naqous/${language}.lproj/InfoPlist.strings`,
      'utf8',
    );
    const translatedKeys = [...strings.matchAll(/^"(\w+)" = ".+";$/gm)].map(
      match => match[1],
    );
    expect(translatedKeys).toEqual(expectedKeys);
  },
);

// App Store Connect refuses a build that links such an API without a text.
it.each([
  ['NSLocationAlwaysAndWhenInUseUsageDescription', 'the geolocation library'],
  ['NSPhotoLibraryUsageDescription', 'react-native-share'],
])('has %s for the API that %s links', key => {
  expect(readPlist('Info.plist')).toHaveProperty(key);
});

it('permits the background refresh task', () => {
  expect(readPlist('Info.plist')).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

it('refuses plain HTTP outside the local network', () => {
  expect(readPlist('Info.plist').NSAppTransportSecurity).toMatchObject({
    NSAllowsArbitraryLoads: false,
  });
});

it('declares no tracking', () => {
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

it('has an app icon without an alpha channel', () => {
  const icon = PNG.sync.read(
    readFileSync('ios/Naqous/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );
  expect(icon).toMatchObject({ width: 1024, height: 1024, alpha: false });
});
