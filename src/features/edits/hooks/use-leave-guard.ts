import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

export interface LeaveQuestion {
  readonly leave: () => void;
  readonly stay: () => void;
}

/** Holds back any way of leaving while `guarded`, and returns the question to ask, if one is open. */
export function useLeaveGuard(guarded: boolean): LeaveQuestion | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(guarded, ({ data }) => setHeld(data.action));

  // Closing or reloading a tab passes the navigator by, so there the browser asks.
  useEffect(() => {
    if (!guarded || Platform.OS !== 'web') return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [guarded]);

  if (!held) return null;
  return {
    leave() {
      setHeld(null);
      navigation.dispatch(held);
    },
    stay: () => setHeld(null),
  };
}
