import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import { useCallback, useId } from 'react';

/** Keeps the display on while the screen is focused. A tab stays mounted when it is not. */
export function useFocusedKeepAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      // The system may refuse, which only lets the display dim as usual.
      activateKeepAwakeAsync(tag).catch(noop);
      return () => void deactivateKeepAwake(tag).catch(noop);
    }, [tag]),
  );
}
