import { useNavigation } from 'expo-router';
import {
  CommonActions,
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

export interface LeaveQuestion {
  readonly leave: () => void;
  readonly stay: () => void;
}

/** A browser's own Back, Reload and Close pass the navigator by. For the last two, it asks itself. */
function guardBrowserExits(onBack: () => void): () => void {
  const listeners = new AbortController();
  const { signal } = listeners;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    },
    { signal }
  );
  return () => listeners.abort();
}

/** Holds back any way of leaving while `guarded`, and returns the question to ask, if one is open. */
export function useLeaveGuard(guarded: boolean): LeaveQuestion | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(guarded, ({ data }) => setHeld(data.action));

  useEffect(() => {
    if (!guarded || Platform.OS !== 'web') return undefined;
    return guardBrowserExits(() => setHeld(CommonActions.goBack()));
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
