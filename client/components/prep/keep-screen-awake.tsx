import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on for as long as it is mounted. */
export function KeepScreenAwake(): null {
  // Android rejects the release when its activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
