import plist from 'plist';
import { findCaptures, findMissingText, listFiles, readText } from './projectFiles.mts';

const INFO_PLIST_PATH = 'ios/Earshot/Info.plist';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const readInfoPlist = () => plist.parse(readText(INFO_PLIST_PATH)) as Record<string, unknown>;

export function checkForegroundLocation(): string[] {
  return [INFO_PLIST_PATH, MANIFEST_PATH].flatMap(filePath =>
    findCaptures(
      readText(filePath),
      /(NSLocationAlways\w+|UIBackgroundModes|ACCESS_BACKGROUND_LOCATION)/g,
    ).map(key => `${filePath} declares ${key}`),
  );
}

/** Native-stack's `statusBarStyle` needs the plist key, under which `<StatusBar>` logs an error. */
export function checkStatusBar(): string[] {
  return [
    ...(readInfoPlist().UIViewControllerBasedStatusBarAppearance === true
      ? []
      : [`${INFO_PLIST_PATH} must set UIViewControllerBasedStatusBarAppearance to true`]),
    ...listFiles('src', /\.tsx$/)
      .filter(filePath => /<StatusBar\b/.test(readText(filePath)))
      .map(filePath => `${filePath} renders <StatusBar>; use the screen option statusBarStyle`),
  ];
}

/** `Linking.canOpenURL` needs these declarations to report whether the device can make calls. */
export function checkDiallerQuery(): string[] {
  return [
    ...findMissingText(INFO_PLIST_PATH, '<string>tel</string>'),
    ...findMissingText(MANIFEST_PATH, '<data android:scheme="tel" />'),
  ];
}

export function checkReleaseHooks(): string[] {
  return ['android/app/build.gradle', 'ios/Earshot.xcodeproj/project.pbxproj'].flatMap(filePath =>
    findMissingText(filePath, 'scripts/checkReleaseSettings.mjs'),
  );
}
