import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createSpeaker } from '../createSpeaker';

// The library's JavaScript runs unchanged, above a mock of its native module.
jest.mock('react-native-tts', () => {
  const methodNames = [
    'addListener',
    'removeListeners',
    'getInitStatus',
    'voices',
    'speak',
    'stop',
    'setDefaultVoice',
    'setDefaultLanguage',
    'setDefaultRate',
    'setIgnoreSilentSwitch',
    'requestInstallData',
    'requestInstallEngine',
  ];
  jest.requireActual('react-native').NativeModules.TextToSpeech = Object.fromEntries(
    methodNames.map(name => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-tts');
});

jest.useRealTimers();

const nativeTts = NativeModules.TextToSpeech;
const frenchVoice = { id: 'thomas', language: 'fr-FR', quality: 300 };
const greeting = { audioText: 'Bonjour', locale: 'fr-FR', rate: 1 };
const farewell = { ...greeting, audioText: 'Au revoir' };

const flushPromises = () => new Promise(resolve => setTimeout(resolve));
const listSpokenTexts = () => nativeTts.speak.mock.calls.map(([text]) => text);

let speaker;

function setUpSpeaker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.values(nativeTts).forEach(method => method.mockReset().mockResolvedValue('success'));
  nativeTts.voices.mockResolvedValue([frenchVoice]);
  nativeTts.speak.mockImplementation(async () => nativeTts.speak.mock.calls.length);
  speaker = createSpeaker();
}

async function startSpeaking(utterance) {
  const onEnd = jest.fn();
  const onError = jest.fn();
  speaker.speak(utterance).then(onEnd, onError);
  await flushPromises();
  return { onEnd, onError };
}

async function emitEvent(eventName, utteranceId) {
  DeviceEventEmitter.emit(eventName, { utteranceId });
  await flushPromises();
}

afterEach(() => speaker.stop());

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => setUpSpeaker(platform));

  test('speak resolves when the utterance finishes, not when it is queued', async () => {
    const { onEnd } = await startSpeaking(greeting);
    expect(onEnd).not.toHaveBeenCalled();
    await emitEvent('tts-finish', 1);
    expect(onEnd).toHaveBeenCalled();
  });

  test('speak resolves when the end event precedes the utterance id', async () => {
    nativeTts.speak.mockImplementation(async () => {
      DeviceEventEmitter.emit('tts-finish', { utteranceId: 7 });
      return 7;
    });
    await expect(speaker.speak(greeting)).resolves.toBeUndefined();
  });

  test('a second utterance stops the first and plays once', async () => {
    const { onEnd } = await startSpeaking(greeting);
    await startSpeaking(farewell);

    expect(onEnd).toHaveBeenCalled();
    expect(listSpokenTexts()).toEqual(['Bonjour', 'Au revoir']);
    const [firstSpeakOrder, secondSpeakOrder] = nativeTts.speak.mock.invocationCallOrder;
    expect(nativeTts.stop.mock.invocationCallOrder.at(-1)).toBeGreaterThan(firstSpeakOrder);
    expect(nativeTts.stop.mock.invocationCallOrder.at(-1)).toBeLessThan(secondSpeakOrder);
  });

  test('the cancel event of a replaced utterance does not end its successor', async () => {
    await startSpeaking(greeting);
    const { onEnd } = await startSpeaking(greeting);
    await emitEvent('tts-cancel', 1);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('an utterance that is replaced before it starts never plays', async () => {
    await Promise.all([startSpeaking(greeting), startSpeaking(farewell)]);
    expect(listSpokenTexts()).toEqual(['Au revoir']);
  });

  test('a rejected stop neither rejects nor blocks the next utterance', async () => {
    nativeTts.stop.mockRejectedValue(new Error('not_ready'));
    await expect(speaker.stop()).resolves.toBeUndefined();
    await startSpeaking(greeting);
    expect(listSpokenTexts()).toEqual(['Bonjour']);
  });

  test('speak rejects when the engine refuses the utterance', async () => {
    nativeTts.speak.mockRejectedValue(new Error('service_error'));
    await expect(speaker.speak(greeting)).rejects.toThrow('service_error');
  });

  test('an ended utterance leaves no event listener', async () => {
    await startSpeaking(greeting);
    await emitEvent('tts-finish', 1);
    expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
  });

  test('creating the speaker and checking a voice play nothing', async () => {
    await speaker.hasVoice('fr-FR');
    expect(nativeTts.speak).not.toHaveBeenCalled();
  });

  test.each(['notInstalled', 'networkConnectionRequired'])(
    'a voice with %s counts as missing',
    async flag => {
      nativeTts.voices.mockResolvedValue([{ ...frenchVoice, [flag]: true }]);
      expect(await speaker.hasVoice('fr-FR')).toBe(false);
    },
  );

  test('hasVoice finds a voice that was installed after an earlier check', async () => {
    nativeTts.voices.mockResolvedValueOnce([{ ...frenchVoice, notInstalled: true }]);
    await speaker.hasVoice('fr-FR');
    expect(await speaker.hasVoice('fr-FR')).toBe(true);
  });

  test('a Lisbon phrase uses pt-PT when pt-BR is listed first', async () => {
    nativeTts.voices.mockResolvedValue([
      { id: 'brazil', language: 'pt-BR', quality: 500 },
      { id: 'portugal', language: 'pt-PT', quality: 300 },
    ]);
    await startSpeaking({ audioText: 'Bom dia', locale: 'pt-PT', rate: 1 });
    const voiceId =
      platform === 'ios'
        ? nativeTts.speak.mock.calls[0][1].iosVoiceId
        : nativeTts.setDefaultVoice.mock.calls[0][0];
    expect(voiceId).toBe('portugal');
  });

  test('a voice of another region counts when it is the only one', async () => {
    expect(await speaker.hasVoice('fr-BE')).toBe(true);
  });
});

describe('on iOS only', () => {
  beforeEach(() => setUpSpeaker('ios'));

  test.each([
    [1, 0.5],
    [0.6, 0.3],
  ])('rate %d reaches the library as %d', async (rate, expectedRate) => {
    await startSpeaking({ ...greeting, rate });
    expect(nativeTts.speak).toHaveBeenCalledWith('Bonjour', {
      iosVoiceId: 'thomas',
      rate: expectedRate,
    });
  });

  test('playback ignores the silent switch', async () => {
    await startSpeaking(greeting);
    expect(nativeTts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  test('stop passes the boolean that the native method requires', async () => {
    await speaker.stop();
    expect(nativeTts.stop).toHaveBeenCalledWith(false);
  });

  test('the undeclared tts-error event has no subscription', async () => {
    await startSpeaking(greeting);
    expect(nativeTts.addListener).not.toHaveBeenCalledWith('tts-error');
  });

  test('a standard voice wins over an Eloquence voice', async () => {
    nativeTts.voices.mockResolvedValue([
      { ...frenchVoice, id: 'com.apple.eloquence.fr-FR.Grandpa' },
      frenchVoice,
    ]);
    await startSpeaking(greeting);
    expect(nativeTts.speak.mock.calls[0][1].iosVoiceId).toBe('thomas');
  });

  test('speak rejects when no voice has the language', async () => {
    await expect(speaker.speak({ ...greeting, locale: 'el-GR' })).rejects.toThrow('el-GR');
  });

  test('there is no voice installer', () => {
    expect(speaker.openVoiceInstaller).toBeUndefined();
  });
});

describe('on Android only', () => {
  beforeEach(() => setUpSpeaker('android'));

  test.each([1, 0.6])('rate %d reaches the library untransformed', async rate => {
    await startSpeaking({ ...greeting, rate });
    expect(nativeTts.setDefaultRate).toHaveBeenCalledWith(rate, true);
  });

  test('speak rejects on a synthesis error', async () => {
    const { onError } = await startSpeaking(greeting);
    await emitEvent('tts-error', 1);
    expect(onError).toHaveBeenCalledWith(expect.any(Error));
  });

  test('an unlisted language counts when the engine accepts it', async () => {
    expect(await speaker.hasVoice('el-GR')).toBe(true);
    expect(nativeTts.setDefaultLanguage).toHaveBeenCalledWith('el-GR');
  });

  test('an unlisted language is missing when the engine rejects it', async () => {
    nativeTts.setDefaultLanguage.mockRejectedValue(new Error('lang_missing_data'));
    expect(await speaker.hasVoice('el-GR')).toBe(false);
  });

  test('a phone without an engine has no voice', async () => {
    nativeTts.getInitStatus.mockRejectedValue(new Error('no_engine'));
    expect(await speaker.hasVoice('fr-FR')).toBe(false);
  });

  test('openVoiceInstaller opens the installer of the engine', async () => {
    await speaker.openVoiceInstaller();
    expect(nativeTts.requestInstallData).toHaveBeenCalled();
    expect(nativeTts.requestInstallEngine).not.toHaveBeenCalled();
  });

  test('openVoiceInstaller opens the store when there is no engine', async () => {
    nativeTts.requestInstallData.mockRejectedValue(new Error('no_engine'));
    await speaker.openVoiceInstaller();
    expect(nativeTts.requestInstallEngine).toHaveBeenCalled();
  });
});
