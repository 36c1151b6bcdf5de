import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Notice } from '@/components/notice';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { savedStateOf } from '@/hooks/saved-state';
import { useTheme } from '@/hooks/use-theme';
import { toastStoreOf } from '@/hooks/use-toast';
import { useServices } from '@/services/services-context';

const SHOWN_MS = { success: 3500, danger: 8000 } as const;
const ABOVE_TABS_AND_FOOTER = 148;

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  const services = useServices();
  const insets = useSafeAreaInsets();
  const store = toastStoreOf(services);
  const { toast } = useStore(store);
  const saveFailure = useStore(savedStateOf(services), (saved) => saved.failure);

  useEffect(() => {
    if (saveFailure) store.setState({ toast: { message: t('saveFailed'), tone: 'danger' } });
  }, [saveFailure, store, t]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => store.setState({ toast: null }), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.frame, { bottom: insets.bottom + ABOVE_TABS_AND_FOOTER }]}>
      <View style={[styles.toast, { borderColor: theme[toast.tone] }]}>
        <Notice message={toast.message} tone={toast.tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    left: SPACE.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: SPACE.md,
  },
  toast: {
    borderRadius: RADIUS.button + 1,
    borderWidth: 1,
    maxWidth: SIZE.sidePanel,
    width: '100%',
  },
});
