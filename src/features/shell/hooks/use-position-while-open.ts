import { useEffect } from 'react';
import { AppState } from 'react-native';

import { positionStoreOf } from '@/hooks/position-store';
import { useServices } from '@/services/services-context';

/** Follows the device only in the foreground. Coming back also sees a permission changed meanwhile. */
export function usePositionWhileOpen(): void {
  const store = positionStoreOf(useServices());
  useEffect(() => {
    const { resume, pause } = store.getState();
    void resume();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void resume();
      if (state === 'background') pause();
    });
    return () => {
      subscription.remove();
      pause();
    };
  }, [store]);
}
