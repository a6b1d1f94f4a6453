import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { Speaker, Utterance } from '../Speaker';
import { createTaskQueue } from './createTaskQueue';
import { filterVoicesByLanguage, selectVoice } from './selectVoice';
import { trackUtterance, type UtteranceTracker } from './trackUtterance';

/** AVSpeechUtteranceDefaultSpeechRate. */
const IOS_NORMAL_RATE = 0.5;

/** Resolves with no `voiceId` when the engine accepted `locale` without listing a voice for it. */
async function resolveVoice(locale: string): Promise<{ voiceId?: string }> {
  // On Android, the patched method also binds to an engine that was installed or selected since.
  await Tts.getInitStatus();
  const voices = await Tts.voices();
  const voice = selectVoice(voices, locale);
  if (voice) return { voiceId: voice.id };

  // Android truncates the list at the first voice whose locale it cannot convert.
  const mayBeUnlisted =
    Platform.OS === 'android' && filterVoicesByLanguage(voices, locale).length === 0;
  if (!mayBeUnlisted) throw new Error(`No offline voice is installed for locale ${locale}`);
  await Tts.setDefaultLanguage(locale);
  return {};
}

async function startUtterance({ audioText, locale, rate }: Utterance, tracker: UtteranceTracker) {
  const { voiceId } = await resolveVoice(locale);
  if (Platform.OS === 'android') {
    if (voiceId) await Tts.setDefaultVoice(voiceId);
    // Android ignores a per-utterance rate. `true` skips the library's rescaling of the value.
    await Tts.setDefaultRate(rate, true);
  } else {
    await Tts.setIgnoreSilentSwitch('ignore');
  }
  if (!tracker.isActive()) return;
  const options =
    Platform.OS === 'ios' ? { iosVoiceId: voiceId, rate: rate * IOS_NORMAL_RATE } : {};
  tracker.setUtteranceId(await Tts.speak(audioText, options));
}

export function createSpeaker(): Speaker {
  // The voice and rate are engine-wide state, so tasks that touch the engine run one at a time.
  const enqueueTask = createTaskQueue();
  let currentTracker: UtteranceTracker | undefined;

  async function stop(): Promise<void> {
    currentTracker?.stop();
    // Android rejects until its engine is ready, and nothing is playing then.
    await enqueueTask(() => Tts.stop(false)).catch(() => undefined);
  }

  return {
    speak(utterance) {
      void stop();
      const tracker = trackUtterance();
      currentTracker = tracker;
      enqueueTask(() => startUtterance(utterance, tracker)).catch(tracker.stop);
      return tracker.completion;
    },
    stop,
    hasVoice: locale =>
      enqueueTask(() => resolveVoice(locale)).then(
        () => true,
        () => false,
      ),
    ...(Platform.OS === 'android' && { openVoiceInstaller }),
  };
}

/** Without an engine there is no voice installer, so the engine's store page opens instead. */
async function openVoiceInstaller(): Promise<void> {
  await Tts.requestInstallData().catch(() => Tts.requestInstallEngine());
}
