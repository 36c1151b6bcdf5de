import type { Filter } from '@modules/city/filter/filter';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { NoMatchHelp } from './no-match-help';

interface FilterFooterProps {
  readonly draft: Filter;
  readonly count: number;
  readonly onChange: (draft: Filter) => void;
  readonly onApply: () => void;
  /** Buttons before Apply. */
  readonly children: ReactNode;
}

const HELP_SHARE_OF_SCREEN = 0.28;

/** Always in view: the live count, and at zero the reason and the ways out. */
export function FilterFooter({
  draft,
  count,
  onChange,
  onApply,
  children,
}: FilterFooterProps): ReactElement {
  const { t } = useTranslation('filter');
  const { gutter, height } = useLayout();
  return (
    <>
      <Text live style={styles.spoken}>
        {t('matching', { count })}
      </Text>
      {count === 0 && (
        <ScrollView
          contentContainerStyle={[styles.help, { paddingHorizontal: gutter }]}
          keyboardShouldPersistTaps="handled"
          style={{ marginHorizontal: -gutter, maxHeight: height * HELP_SHARE_OF_SCREEN }}
        >
          <Text heading={2} variant="strong">
            {t('noMatch.title')}
          </Text>
          <NoMatchHelp compact filter={draft} onChange={onChange} />
        </ScrollView>
      )}
      <ButtonRow>
        {children}
        <Button grow label={t('apply', { count })} onPress={onApply} variant="primary" />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  // The Apply button shows the count. This says it aloud.
  spoken: { height: 1, overflow: 'hidden', position: 'absolute', width: 1 },
  help: { gap: SPACE.sm },
});
