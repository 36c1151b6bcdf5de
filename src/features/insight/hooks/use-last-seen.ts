import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** The value, or while the screen is hidden, the one that it last showed. */
export function useLastSeen<T>(value: T): T {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(value);
  if (focused && seen !== value) setSeen(value);
  return seen;
}
