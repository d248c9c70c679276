import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAction } from './use-action';

interface SaveAction<Value> {
  run: (value: Value) => Promise<void>;
  isPending: boolean;
  /** Lets the screen lift its unsaved-changes guard before it closes. */
  isSaved: boolean;
}

/** Closes the screen after `save` has succeeded. A failure is shown and keeps the screen open. */
export function useSaveAndClose<Value>(
  save: (value: Value) => Promise<void> | void,
): SaveAction<Value> {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const action = useAction(async (value: Value) => {
    await save(value);
    setIsSaved(true);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return { ...action, isSaved };
}
