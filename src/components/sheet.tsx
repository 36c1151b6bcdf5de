import closeIcon from '@iconify-icons/material-symbols/close';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from 'react-i18next';

import { MOTION_MS, RADIUS, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { Text } from './text';

interface SheetProps {
  readonly title: string;
  /** Called by the close button, the backdrop, Escape and Android's back button. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

const RISE = 48;

/** A modal bottom sheet, open while it is rendered. Focus goes into it, and back when it closes. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { gutter, wide } = useLayout();

  const offset = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withTiming(0, { duration: MOTION_MS.calm, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
    >
      <View
        aria-hidden
        onResponderRelease={onClose}
        onStartShouldSetResponder={() => true}
        style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, wide && styles.centred]}>
        <Animated.View
          style={[
            styles.sheet,
            {
              backgroundColor: theme.surface,
              borderColor: theme.border,
              marginBottom: insets.bottom + SPACE.sm,
              marginTop: insets.top + SPACE.md,
            },
            rising,
          ]}
        >
          <View style={[styles.header, { paddingLeft: gutter }]}>
            <Text heading={2} style={styles.title} variant="heading">
              {title}
            </Text>
            <IconButton color="muted" icon={closeIcon} label={t('close')} onPress={onClose} />
          </View>
          <ScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: gutter, paddingHorizontal: gutter },
            ]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.sm,
    pointerEvents: 'box-none',
  },
  centred: { justifyContent: 'center' },
  sheet: {
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: 480,
    overflow: 'hidden',
    width: '100%',
  },
  header: { alignItems: 'center', flexDirection: 'row', padding: SPACE.sm, paddingTop: 12 },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingTop: 2 },
});
