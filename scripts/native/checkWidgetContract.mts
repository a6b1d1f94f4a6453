import { findCaptures, findMissingText, readText } from './projectFiles.mts';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/earshot/phrasebook';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SWIFT_MODEL_PATH = 'ios/EarshotWidget/RotationSet.swift';
const KOTLIN_MODEL_PATH = `${KOTLIN_DIRECTORY}/widget/RotationSet.kt`;

function readConstant(filePath: string, pattern: RegExp): string {
  const value = pattern.exec(readText(filePath))?.[1];
  if (value === undefined) throw new Error(`${filePath} has no match for ${String(pattern)}`);
  return value;
}

function findFieldMismatches(modelPath: string, fieldPattern: RegExp): string[] {
  // The widgets open `url`, so they do not read `id`.
  const expectedFields = findCaptures(readText('src/services/WidgetStore.ts'), /^ {2}(\w+):/gm)
    .filter(field => field !== 'id')
    .sort()
    .join(', ');
  const fields = findCaptures(readText(modelPath), fieldPattern).sort().join(', ');
  return fields === expectedFields ? [] : [`${modelPath} reads ${fields}, not ${expectedFields}`];
}

function listExpectedTexts(): [filePath: string, expectedText: string][] {
  const appGroup = readConstant('ios/Shared/WidgetStorage.swift', /appGroup = "(.+)"/);
  const storageKey = readConstant('ios/Shared/WidgetStorage.swift', /rotationSetKey = "(.+)"/);
  const moduleName = readConstant('src/services/device/specs/NativeEarshot.ts', /<Spec>\('(\w+)'/);
  const emptyMessage = readConstant('src/features/widget/rotationSet.ts', /EMPTY_MESSAGE = '(.+)'/);
  const urlScheme = readConstant('src/domain/phraseLink.ts', /URL_SCHEME = '(\w+)'/);
  return [
    ['ios/Earshot/Earshot.entitlements', `<string>${appGroup}</string>`],
    ['ios/EarshotWidget/EarshotWidget.entitlements', `<string>${appGroup}</string>`],
    [`${KOTLIN_DIRECTORY}/widget/WidgetStorage.kt`, `"${appGroup}"`],
    [`${KOTLIN_DIRECTORY}/widget/WidgetStorage.kt`, `"${storageKey}"`],
    ['ios/Earshot/RCTNativeEarshot.mm', `return @"${moduleName}";`],
    [`${KOTLIN_DIRECTORY}/EarshotModule.kt`, `: ${moduleName}Spec(`],
    [SWIFT_MODEL_PATH, `"${emptyMessage}"`],
    [`${ANDROID_RESOURCE_DIRECTORY}/values/strings.xml`, `>${emptyMessage}<`],
    ['ios/Earshot/Info.plist', `<string>${urlScheme}</string>`],
    ['android/app/src/main/AndroidManifest.xml', `<data android:scheme="${urlScheme}"`],
    // The locale selects Japanese glyph forms.
    ['ios/EarshotWidget/PhraseWidgetView.swift', 'target.languageIdentifier = phrase.locale'],
    [`${KOTLIN_DIRECTORY}/widget/PhraseWidgetProvider.kt`, 'Locale.forLanguageTag(phrase.locale)'],
    // The widgets update while the app is closed.
    ['ios/EarshotWidget/PhraseTimelineProvider.swift', 'policy: .atEnd'],
    [`${ANDROID_RESOURCE_DIRECTORY}/xml/phrase_widget_info.xml`, 'updatePeriodMillis="1800000"'],
  ];
}

/** Compares the names and values that the TypeScript, Swift and Kotlin sources must share. */
export function checkWidgetContract(): string[] {
  return [
    ...findFieldMismatches(SWIFT_MODEL_PATH, /^ {2}let (\w+):/gm),
    ...findFieldMismatches(KOTLIN_MODEL_PATH, /\.get\w+\("(\w+)"\)/g),
    ...listExpectedTexts().flatMap(([filePath, text]) => findMissingText(filePath, text)),
  ];
}
