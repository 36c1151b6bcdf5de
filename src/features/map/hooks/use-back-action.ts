import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller's screen is in front, Android's back button and the Escape key call `onBack`. */
export function useBackAction(onBack: () => void): void {
  const focused = useIsFocused();
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!focused) return;
    if (Platform.OS === 'web') {
      const onKeyDown = ({ key, target }: KeyboardEvent): void => {
        // In a sheet, Escape is for the sheet.
        if (key === 'Escape' && !(target as Element).closest('[aria-modal]')) goBack();
      };
      document.addEventListener('keydown', onKeyDown, true);
      return () => document.removeEventListener('keydown', onKeyDown, true);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [focused]);
}
