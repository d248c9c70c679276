import isEqual from 'lodash/isEqual';
import { useState } from 'react';

/** Returns the same reference for as long as `value` is deeply equal to it. */
export function useStableValue<Value extends object>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
