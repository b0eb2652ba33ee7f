import {readFileSync} from 'node:fs';
import {APP_VERSION} from '../../src/config/version';

const infoPlist = readFileSync('ios/Doorstep/Info.plist', 'utf8');
const project = readFileSync('ios/Doorstep.xcodeproj/project.pbxproj', 'utf8');

it('asks only for location while the app is in use', () => {
  expect(infoPlist.match(/\w+UsageDescription/g)).toEqual(['NSLocationWhenInUseUsageDescription']);
});

it('declares no background mode', () => {
  expect(infoPlist).not.toContain('UIBackgroundModes');
});

it('allows no cleartext traffic in a release', () => {
  expect(infoPlist).not.toContain('NSAppTransportSecurity');
});

it.each([
  ['en', 'Doorstep reads your location'],
  ['es', 'Doorstep lee su ubicación'],
])('ships the location permission text for the locale %s', (locale, textStart) => {
  const stringsPath = `Doorstep/${locale}.lproj/InfoPlist.strings`;

  expect(project).toContain(`path = ${stringsPath};`);
  expect(readFileSync(`ios/${stringsPath}`, 'utf8')).toContain(
    `"NSLocationWhenInUseUsageDescription" = "${textStart}`,
  );
});

it('has the version of package.json in both build configurations', () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[\d.]+/g)).toEqual([APP_VERSION, APP_VERSION]);
});
