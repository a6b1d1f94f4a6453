import { createStore, type StoreApi } from 'zustand';
import { addPracticeEvent } from '../database/practiceRepository';
import { LANGUAGES } from '../domain/languages';
import type { LanguageCode, PlaybackRate } from '../domain/models';
import type { Services } from '../services/Services';
import { getSpeechRate, type Settings } from './settingsStore';

export interface PlayableLine {
  /** Identifies the line on screen, so that its button can show playback. */
  id: string;
  languageCode: LanguageCode;
  audioText: string;
  /** The phrase that playback rehearses. Null for a sample, which stores no PracticeEvent. */
  phraseId: string | null;
}

interface Playback {
  lineId: string;
  rate: PlaybackRate;
}

export interface Player {
  store: StoreApi<{ playback: Playback | null }>;
  play(line: PlayableLine, rate: PlaybackRate): Promise<void>;
  stop: () => void;
}

interface PlayerOptions extends Pick<Services, 'database' | 'speaker'> {
  settingsStore: StoreApi<Settings>;
  onPracticeEvent: () => void;
  onError: () => void;
}

export function createPlayer({
  database,
  speaker,
  settingsStore,
  onPracticeEvent,
  onError,
}: PlayerOptions): Player {
  const store: Player['store'] = createStore(() => ({ playback: null as Playback | null }));

  async function play(line: PlayableLine, rate: PlaybackRate): Promise<void> {
    const playback = { lineId: line.id, rate };
    store.setState({ playback });
    if (line.phraseId) {
      addPracticeEvent(database, line.phraseId, rate).then(onPracticeEvent, (error: unknown) =>
        console.warn('Storing a practice event failed', error),
      );
    }
    await speaker
      .speak({
        audioText: line.audioText,
        locale: LANGUAGES[line.languageCode].locale,
        rate: getSpeechRate(settingsStore.getState(), rate),
      })
      .catch(onError);
    if (store.getState().playback === playback) store.setState({ playback: null });
  }

  function stop(): void {
    if (store.getState().playback) void speaker.stop();
  }

  return { store, play, stop };
}
