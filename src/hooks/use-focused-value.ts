import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState } from 'react';

/**
 * Follows `value` only while the screen is focused, so that a hidden tab does not re-render.
 * Updates are deferred, so that the tab switch paints before the content that depends on them.
 * `value` must keep its identity between renders.
 */
export function useFocusedValue<T>(value: T): T {
  const focused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (focused && focusedValue !== value) setFocusedValue(value);
  return useDeferredValue(focusedValue);
}
