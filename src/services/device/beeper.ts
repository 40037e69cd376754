import { memoize } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Beeper, BeepKind } from '../../types/device';

const SOUND_ASSETS: Record<BeepKind, number> = {
  success: require('../../../assets/sounds/success.wav'),
  warning: require('../../../assets/sounds/warning.wav'),
};

// The players are never released, so a beep finishes after its scanner has closed.
const getPlayer = memoize((kind: BeepKind) => createAudioPlayer(SOUND_ASSETS[kind]));

export const beeper: Beeper = {
  async playBeep(kind) {
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
    const player = getPlayer(kind);
    // On Android, seeking a finished player would otherwise start it, even in silent mode.
    player.pause();
    // On iOS, the two tolerances default to infinity.
    await player.seekTo(0, 0, 0);
    player.play();
  },
};
