import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import once from 'lodash/once';
import { Vibration } from 'react-native';
import { ALARM_VIBRATION_PATTERN_MS } from './notification-channels';

/** One player serves every alarm for the life of the process. */
const getPlayer = once((): AudioPlayer =>
  createAudioPlayer(require('../../assets/sounds/timer.wav')),
);

export async function playAlarm(): Promise<void> {
  Vibration.vibrate(ALARM_VIBRATION_PATTERN_MS);
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = getPlayer();
  await player.seekTo(0);
  player.play();
}
