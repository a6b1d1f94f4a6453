import { Platform } from 'react-native';
import Tts from 'react-native-tts';

type UtteranceId = string | number;

export interface UtteranceTracker {
  /** Resolves when the utterance ends or `stop` is called. Rejects on a synthesis error. */
  completion: Promise<void>;
  isActive(): boolean;
  setUtteranceId(utteranceId: UtteranceId): void;
  stop(error?: unknown): void;
}

/** Listens from before `Tts.speak` is called, since an end event can precede the id it returns. */
export function trackUtterance(): UtteranceTracker {
  const endEventNames = new Map<UtteranceId, string>();
  let trackedId: UtteranceId | undefined;
  let isActive = true;
  let settleCompletion: (error?: unknown) => void;
  const completion = new Promise<void>((resolve, reject) => {
    settleCompletion = error => (error ? reject(error) : resolve());
  });

  function stop(error?: unknown): void {
    if (!isActive) return;
    isActive = false;
    subscriptions.forEach(subscription => subscription.remove());
    settleCompletion(error);
  }

  function stopIfEnded(): void {
    const eventName = trackedId === undefined ? undefined : endEventNames.get(trackedId);
    if (eventName === 'tts-error') stop(new Error(`Synthesis of utterance ${trackedId} failed`));
    else if (eventName) stop();
  }

  // iOS does not declare `tts-error`, and reports a subscription to it as an error.
  const eventNames = [
    'tts-finish',
    'tts-cancel',
    ...(Platform.OS === 'android' ? ['tts-error'] : []),
  ];
  const subscriptions = eventNames.map(eventName =>
    Tts.addListener(eventName, ({ utteranceId }: { utteranceId: UtteranceId }) => {
      endEventNames.set(utteranceId, eventName);
      stopIfEnded();
    }),
  );

  return {
    completion,
    isActive: () => isActive,
    setUtteranceId(utteranceId) {
      trackedId = utteranceId;
      stopIfEnded();
    },
    stop,
  };
}
