import type { Speaker } from '../../src/services/Speaker';

export function createBrowserSpeaker(isVoiceMissing: boolean): Speaker {
  return {
    speak: ({ audioText, locale, rate }) =>
      new Promise(resolve => {
        const utterance = Object.assign(new SpeechSynthesisUtterance(audioText), {
          lang: locale,
          rate,
        });
        utterance.onend = utterance.onerror = () => resolve();
        speechSynthesis.cancel();
        speechSynthesis.speak(utterance);
      }),
    stop: async () => speechSynthesis.cancel(),
    hasVoice: async () => !isVoiceMissing,
  };
}
