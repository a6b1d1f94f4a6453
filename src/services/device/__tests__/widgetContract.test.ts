// Compares the native sources as text with the TypeScript side. No Swift or Kotlin runs here.
import { readFileSync } from 'node:fs';
import { createRotationSet, getWidgetPhrase } from '../../../features/widget/rotationSet';
import { parsePhraseLink, URL_SCHEME } from '../../../domain/phraseLink';

const HOUR_MS = 3_600_000;
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/earshot/phrasebook/widget';

const readText = path => readFileSync(path, 'utf8');
const readSwift = name => readText(`ios/EarshotWidget/${name}.swift`);
const readKotlin = name => readText(`${KOTLIN_DIRECTORY}/${name}.kt`);
const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

function createPhrase(index, overrides = {}) {
  return {
    id: `fr/cafe ${index}`,
    languageCode: 'fr',
    target: `Phrase ${index}`,
    pronunciation: 'FRAHZ',
    english: 'Phrase',
    ...overrides,
  };
}

const rotationSet = createRotationSet(
  [0, 1, 2, 3, 4].map(index => createPhrase(index)),
  [],
);

describe('storage', () => {
  const swiftStorage = readText('ios/Shared/WidgetStorage.swift');
  const [appGroup] = findCaptures(swiftStorage, /appGroup = "(.+)"/g);
  const [storageKey] = findCaptures(swiftStorage, /rotationSetKey = "(.+)"/g);

  test.each(['Earshot', 'EarshotWidget'])('target %s is entitled to the app group', target => {
    expect(readText(`ios/${target}/${target}.entitlements`)).toContain(
      `<string>${appGroup}</string>`,
    );
  });

  test('Kotlin uses the same store name and key as Swift', () => {
    expect(findCaptures(readKotlin('WidgetStorage'), /const val \w+ = "(.+)"/g)).toEqual([
      appGroup,
      storageKey,
    ]);
  });

  test('all three languages use the same module name', () => {
    const [moduleName] = findCaptures(
      readText('src/services/device/specs/NativeEarshot.ts'),
      /getEnforcing<Spec>\('(\w+)'\)/g,
    );
    expect(readText('ios/Earshot/RCTNativeEarshot.mm')).toContain(`return @"${moduleName}";`);
    expect(readKotlin('../EarshotModule')).toContain(`: ${moduleName}Spec(`);
  });
});

describe('fields', () => {
  // The widgets open `url`, so they do not read `id`.
  const expectedFields = [...Object.keys(rotationSet), ...Object.keys(rotationSet.phrases[0])]
    .filter(field => field !== 'id')
    .sort();

  test('Swift decodes the fields that TypeScript writes', () => {
    expect(findCaptures(readSwift('RotationSet'), /^ {2}let (\w+):/gm).sort()).toEqual(
      expectedFields,
    );
  });

  test('Kotlin reads the fields that TypeScript writes', () => {
    expect(findCaptures(readKotlin('RotationSet'), /\.get\w+\("(\w+)"\)/g).sort()).toEqual(
      expectedFields,
    );
  });

  test('both widgets have the empty message before the first write', () => {
    expect(readSwift('RotationSet')).toContain(`"${rotationSet.emptyMessage}"`);
    expect(readText('android/app/src/main/res/values/strings.xml')).toContain(
      `>${rotationSet.emptyMessage}<`,
    );
  });
});

describe('URL scheme', () => {
  test('iOS registers it', () => {
    expect(
      findCaptures(
        readText('ios/Earshot/Info.plist'),
        /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(\w+)</g,
      ),
    ).toEqual([URL_SCHEME]);
  });

  test('Android registers it', () => {
    expect(
      findCaptures(
        readText('android/app/src/main/AndroidManifest.xml'),
        /BROWSABLE" \/>\s*<data android:scheme="(\w+)"/g,
      ),
    ).toEqual([URL_SCHEME]);
  });
});

describe('Japanese glyph forms', () => {
  test('a Japanese phrase carries the Japanese locale', () => {
    const { phrases } = createRotationSet(
      [createPhrase(0, { languageCode: 'ja', target: '骨を直す' })],
      [],
    );
    expect(phrases[0].locale).toBe('ja-JP');
  });

  test('both widgets apply the locale of the phrase to the target text', () => {
    expect(readSwift('PhraseWidgetView')).toContain('target.languageIdentifier = phrase.locale');
    expect(readKotlin('PhraseWidgetProvider')).toContain(
      'LocaleSpan(Locale.forLanguageTag(phrase.locale))',
    );
  });
});

describe('seven days after the last write', () => {
  const storedSet = JSON.parse(JSON.stringify(rotationSet));
  const boundariesMs = Array.from(
    { length: 7 * 8 },
    (_, index) => Date.UTC(2026, 4, 1) + index * 3 * HOUR_MS,
  );

  test('the phrase has changed at every 3-hour boundary', () => {
    for (const timeMs of boundariesMs) {
      expect(getWidgetPhrase(storedSet, timeMs)).not.toBe(getWidgetPhrase(storedSet, timeMs - 1));
    }
  });

  test('the phrase has not changed within an interval', () => {
    for (const timeMs of boundariesMs) {
      expect(getWidgetPhrase(storedSet, timeMs + 3 * HOUR_MS - 1)).toBe(
        getWidgetPhrase(storedSet, timeMs),
      );
    }
  });

  test('each link has led to the phrase shown', () => {
    for (const timeMs of boundariesMs) {
      const { id, url } = getWidgetPhrase(storedSet, timeMs);
      expect(parsePhraseLink(url)).toBe(id);
    }
  });

  test('both widgets request further updates without the app', () => {
    expect(readSwift('PhraseTimelineProvider')).toContain('policy: .atEnd');
    expect(readText('android/app/src/main/res/xml/phrase_widget_info.xml')).toContain(
      'updatePeriodMillis="1800000"',
    );
  });
});
