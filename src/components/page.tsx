import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

interface PageProps {
  readonly title?: string;
  readonly subtitle?: string;
  /** Icon buttons that stay above the content, spread to both sides. */
  readonly toolbar?: ReactNode;
  /** Actions that stay in view below the content, and above the keyboard. */
  readonly footer?: ReactNode;
  /** The tab bar, not the page, then keeps clear of the home bar. */
  readonly inTabs?: boolean;
  readonly scrollRef?: Ref<ScrollView>;
  readonly children: ReactNode;
}

/** A scrolling screen that keeps clear of the system bars and stops at the page width. */
export function Page({
  title,
  subtitle,
  toolbar,
  footer,
  inTabs,
  scrollRef,
  children,
}: PageProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const homeBar = inTabs ? 0 : insets.bottom;
  const column = [styles.column, { paddingHorizontal: gutter }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[
        styles.page,
        {
          backgroundColor: theme.ground,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}
    >
      {toolbar && (
        <View style={[styles.column, styles.toolbar, { paddingHorizontal: gutter - 12 }]}>
          {toolbar}
        </View>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" ref={scrollRef}>
        <View
          style={[
            column,
            styles.content,
            {
              paddingBottom: SPACE.lg + (footer ? 0 : homeBar),
              paddingTop: toolbar ? SPACE.xs : SPACE.lg,
            },
          ]}
        >
          {title ? (
            <View>
              <Text heading={1} variant="title">
                {title}
              </Text>
              {subtitle ? <Text color="muted">{subtitle}</Text> : null}
            </View>
          ) : null}
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { borderColor: theme.border, paddingBottom: 12 + homeBar }]}>
          <View style={[column, styles.actions]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { alignSelf: 'center', maxWidth: SIZE.page, width: '100%' },
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: SPACE.xs,
  },
  content: { gap: SPACE.md },
  footer: { borderTopWidth: 1, paddingTop: 12 },
  actions: { gap: SPACE.sm },
});
