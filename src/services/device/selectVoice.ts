import type { Voice } from 'react-native-tts';

function getPrimarySubtag(locale: string): string | undefined {
  return locale.toLowerCase().split('-')[0];
}

export function filterVoicesByLanguage(voices: Voice[], locale: string): Voice[] {
  return voices.filter(voice => getPrimarySubtag(voice.language) === getPrimarySubtag(locale));
}

/** iOS lists its robotic Eloquence voices with the same quality as the standard ones. */
function isEloquenceVoice(voice: Voice): boolean {
  return voice.id.startsWith('com.apple.eloquence.');
}

/** Returns the best offline voice of the language of `locale`, preferring the region of `locale`. */
export function selectVoice(voices: Voice[], locale: string): Voice | undefined {
  const isSameRegion = (voice: Voice) => voice.language.toLowerCase() === locale.toLowerCase();
  return filterVoicesByLanguage(voices, locale)
    .filter(voice => !voice.notInstalled && !voice.networkConnectionRequired)
    .sort(
      (first, second) =>
        Number(isSameRegion(second)) - Number(isSameRegion(first)) ||
        Number(isEloquenceVoice(first)) - Number(isEloquenceVoice(second)) ||
        second.quality - first.quality,
    )[0];
}
