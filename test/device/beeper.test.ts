import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { beeper } from '../../src/services/device/beeper';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

test('a beep plays from its start, after the audio mode allows mixing', async () => {
  const calls = [];
  jest.mocked(setAudioModeAsync).mockImplementation(async (mode) => calls.push(mode.interruptionMode));
  jest.mocked(createAudioPlayer).mockReturnValue({
    pause: () => calls.push('pause'),
    seekTo: async (seconds) => calls.push(`seek to ${seconds}`),
    play: () => calls.push('play'),
  });
  await beeper.playBeep('success');
  expect(calls).toEqual(['mixWithOthers', 'pause', 'seek to 0', 'play']);
});
