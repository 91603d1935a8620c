import * as ExpoSpeech from 'expo-speech';
import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { AccessibilityInfo, Platform } from 'react-native';
import { dictation } from '../../src/device/dictation';
import { screenReader } from '../../src/device/screen-reader';
import { speech } from '../../src/device/speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn() }));
jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual('expo');
  return {
    ExpoSpeechRecognitionModule: Object.assign(new EventEmitter(), {
      isRecognitionAvailable: jest.fn(),
      requestPermissionsAsync: jest.fn(),
      start: jest.fn(),
    }),
  };
});

const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

describe('speech', () => {
  function speechEndsWith(callback, argument) {
    ExpoSpeech.speak.mockImplementation((_text, options) => options[callback](argument));
  }

  test('lists the language of each voice', async () => {
    ExpoSpeech.getAvailableVoicesAsync.mockResolvedValue([
      { language: 'ar' },
      { language: 'fr-FR' },
    ]);
    expect(await speech.languages()).toEqual(['ar', 'fr-FR']);
  });

  test('has no language when the engine cannot list its voices', async () => {
    ExpoSpeech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));
    expect(await speech.languages()).toEqual([]);
  });

  test('names a language without its country on Android alone', async () => {
    speechEndsWith('onDone');
    await speech.speak('مرحبا', 'ar-TN');
    expect(ExpoSpeech.speak).toHaveBeenCalledWith(
      'مرحبا',
      expect.objectContaining({ language: isAndroid ? 'ar' : 'ar-TN' }),
    );
  });

  test('keeps out of the audio session that dictation changes', async () => {
    speechEndsWith('onDone');
    await speech.speak('Bonjour', 'fr-FR');
    expect(ExpoSpeech.speak).toHaveBeenCalledWith(
      'Bonjour',
      expect.objectContaining({ useApplicationAudioSession: false }),
    );
  });

  test('ends without a failure when it is stopped', async () => {
    speechEndsWith('onStopped');
    await expect(speech.speak('Bonjour', 'fr-FR')).resolves.toBeUndefined();
  });

  test('fails when the engine does', async () => {
    speechEndsWith('onError', new Error('No engine'));
    await expect(speech.speak('Bonjour', 'fr-FR')).rejects.toThrow('No engine');
  });
});

describe('dictation', () => {
  const result = (transcript) => ['result', { results: [{ transcript }] }];
  const error = (code) => ['error', { error: code }];
  const noMatch = ['nomatch', null];

  function recognizerSends(...events) {
    Recognizer.start.mockImplementation(() => {
      for (const [name, body] of [...events, ['end', null]]) Recognizer.emit(name, body);
    });
  }

  beforeEach(() => {
    Recognizer.isRecognitionAvailable.mockReturnValue(true);
    Recognizer.requestPermissionsAsync.mockResolvedValue({ granted: true });
    recognizerSends();
  });

  test('reports each transcript that has words in it', async () => {
    const onTranscript = jest.fn();
    recognizerSends(result('Tapis'), result(''), result('Tapis de laine'));
    await dictation.listen('fr', onTranscript);
    expect(onTranscript.mock.calls).toEqual([['Tapis'], ['Tapis de laine']]);
  });

  test('listens for Tunisian Arabic on Android, and Saudi on iOS', async () => {
    await dictation.listen('ar', jest.fn());
    expect(Recognizer.start).toHaveBeenCalledWith({
      lang: isAndroid ? 'ar-TN' : 'ar-SA',
      interimResults: true,
    });
  });

  test('never starts once the microphone is refused', async () => {
    Recognizer.requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await dictation.listen('fr', jest.fn())).toBe('denied');
    expect(Recognizer.start).not.toHaveBeenCalled();
  });

  test('believes only Android when the phone says that it has no recogniser', async () => {
    Recognizer.isRecognitionAvailable.mockReturnValue(false);
    expect(await dictation.listen('fr', jest.fn())).toBe(isAndroid ? 'unavailable' : null);
  });

  test.each([
    ['not-allowed', 'denied'],
    ['language-not-supported', 'language'],
    ['no-speech', 'silence'],
    ['speech-timeout', 'silence'],
    ['network', 'network'],
    ['busy', 'unavailable'],
    ['aborted', null],
  ])('reports the error %s as %s', async (code, problem) => {
    recognizerSends(error(code));
    expect(await dictation.listen('fr', jest.fn())).toBe(problem);
  });

  test('reports silence when nothing was understood', async () => {
    recognizerSends(noMatch);
    expect(await dictation.listen('fr', jest.fn())).toBe('silence');
  });

  test('sees no problem in an empty last result after words were heard', async () => {
    recognizerSends(result('Tapis'), noMatch);
    expect(await dictation.listen('fr', jest.fn())).toBeNull();
  });

  test('gives a finished dictation none of the next one’s words', async () => {
    const onFirstTranscript = jest.fn();
    await dictation.listen('fr', onFirstTranscript);
    recognizerSends(result('Tapis'));
    await dictation.listen('fr', jest.fn());
    expect(onFirstTranscript).not.toHaveBeenCalled();
  });
});

test('an announcement waits for the screen reader to finish its sentence', () => {
  screenReader.announce('Enregistré');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Enregistré', {
    queue: true,
  });
});
