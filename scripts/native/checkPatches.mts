import { readText } from './projectFiles.mts';

const TTS_JAVA = 'react-native-tts/android/src/main/java/net/no_mad/tts/TextToSpeechModule.java';
const TTS_OBJC = 'react-native-tts/ios/TextToSpeech/TextToSpeech.m';
const SQLITE_JAVA =
  'react-native-sqlite-storage/platforms/android/src/main/java/org/pgsqlite/SQLitePlugin.java';
const SQLITE_OBJC = 'react-native-sqlite-storage/platforms/ios/SQLite.m';
const GEOLOCATION_OBJC = '@react-native-community/geolocation/ios/RNCGeolocation.mm';

type Rule = [libraryPath: string, pattern: RegExp, problem: string];

const REQUIRED_PATTERNS: Rule[] = [
  [TTS_JAVA, /void getInitStatus\([^}]*bindDefaultEngine\(\)/, 'never binds to a new engine'],
  [TTS_JAVA, /utteranceId = java\.util\.UUID/, 'reuses utterance ids'],
  [TTS_OBJC, /NotifyOthersOnDeactivation/, 'keeps the audio session active'],
  [SQLITE_JAVA, /"result", er\);[^}]*\bbreak;/, 'continues a batch after an error'],
  [SQLITE_JAVA, /void onCorruption\([^)]*\) \{\}/, 'lets Android delete a corrupt file'],
  [
    SQLITE_JAVA,
    /dbrmap\.remove\(dbname\);\s*if \(this\.openCbc/,
    'reports a failed open before it unregisters the thread',
  ],
  [SQLITE_OBJC, /forKey:@"error"\];[^}]*\bbreak;/, 'continues a batch after an error'],
];

const FORBIDDEN_PATTERNS: Rule[] = [
  [TTS_OBJC, /\(BOOL \*\)/, 'declares a BOOL pointer parameter'],
  [SQLITE_OBJC, /@"Unable to open/, 'omits the cause of a failed open'],
  [GEOLOCATION_OBJC, /requestAlwaysAuthorization/, 'links the background location request'],
];

/** Searches the libraries' native sources for the changes in patches/, which no test can run. */
export function checkPatches(): string[] {
  const hasMatch = ([libraryPath, pattern]: Rule) =>
    pattern.test(readText(`node_modules/${libraryPath}`));
  return [
    ...REQUIRED_PATTERNS.filter(rule => !hasMatch(rule)),
    ...FORBIDDEN_PATTERNS.filter(hasMatch),
  ].map(([libraryPath, , problem]) => `${libraryPath} ${problem}; run npm run postinstall`);
}
