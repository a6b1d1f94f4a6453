import { queryOptions, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { LanguageCode, PlaybackRate } from '../../database/models';
import { queryScopes } from '../../runtime/queryClient';
import { useRuntime } from '../../runtime/useRuntime';
import type { Speaker } from '../../services/Speaker';
import { LANGUAGES } from '../packs/languages';
import type { PlayableLine } from './player';

export const MISSING_VOICE_HINT = 'Voice not installed on this device';

export function createVoiceQuery(speaker: Speaker, code: LanguageCode) {
  return queryOptions({
    queryKey: [queryScopes.device, 'voice', code],
    queryFn: () => speaker.hasVoice(LANGUAGES[code].locale),
  });
}

export function useIsVoiceMissing(code: LanguageCode): boolean {
  return useQuery(createVoiceQuery(useRuntime().speaker, code)).data === false;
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
