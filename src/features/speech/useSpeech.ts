import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { LANGUAGES } from '../../domain/languages';
import type { LanguageCode, PlaybackRate } from '../../domain/models';
import { deviceKeys } from '../../runtime/queryKeys';
import { useRuntime } from '../../runtime/useRuntime';
import type { Speaker } from '../../services/Speaker';
import type { PlayableLine } from '../../store/player';

export const MISSING_VOICE_HINT = 'Voice not installed on this device';

export function createVoiceQuery(speaker: Speaker, code: LanguageCode) {
  return queryOptions({
    queryKey: deviceKeys.voice(code),
    queryFn: () => speaker.hasVoice(LANGUAGES[code].locale),
  });
}

export function useIsVoiceMissing(code: LanguageCode): boolean {
  return useQuery(createVoiceQuery(useRuntime().speaker, code)).data === false;
}

export function useMissingVoiceCodes(codes: LanguageCode[]): LanguageCode[] {
  const { speaker } = useRuntime();
  const voices = useQueries({ queries: codes.map(code => createVoiceQuery(speaker, code)) });
  return codes.filter((_, index) => voices[index]?.data === false);
}

/** Re-renders its caller only when this line starts or stops playing at `rate`. */
export function usePlayback(line: PlayableLine, rate: PlaybackRate) {
  const { player } = useRuntime();
  const isDisabled = useIsVoiceMissing(line.languageCode);
  return {
    isDisabled,
    hint: isDisabled ? MISSING_VOICE_HINT : undefined,
    isPlaying: useStore(
      player.store,
      ({ playback }) => playback?.lineId === line.id && playback.rate === rate,
    ),
    play: () => void player.play(line, rate),
  };
}
