import closeIcon from '@iconify-icons/material-symbols/close';
import { type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { RisingView } from './motion';
import { Text } from './text';

interface SheetProps {
  readonly title: string;
  /** Called by the close button, the backdrop, Escape and Android's back button. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A modal bottom sheet, open while it is rendered. Focus goes into it, and back when it closes. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { gutter, wide } = useLayout();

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
        <RisingView
          style={[
            styles.sheet,
            {
              backgroundColor: theme.surface,
              borderColor: theme.border,
              marginBottom: insets.bottom + SPACE.sm,
              marginTop: insets.top + SPACE.md,
            },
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
        </RisingView>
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
