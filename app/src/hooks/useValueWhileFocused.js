import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value`, or its last focused value while another screen covers this one. Memoise `value`. */
export function useValueWhileFocused(value) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
