import savedIcon from '@iconify-icons/material-symbols/bookmark';
import unsavedIcon from '@iconify-icons/material-symbols/bookmark-outline';
import shareIcon from '@iconify-icons/material-symbols/share';
import { choicesOf, sameFilter, withoutChoice } from '@modules/city/filter/choices';
import type { Filter } from '@modules/city/filter/filter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { SIZE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { useEditDraft } from '../hooks/use-draft';
import { useNamedFilters } from '../hooks/use-named-filters';
import { useShareFilter } from '../hooks/use-share-filter';
import { ActiveFilterChips } from './active-filter-chips';
import { SavedFiltersSheet } from './saved-filters-sheet';

interface FilterHeaderProps {
  readonly draft: Filter;
  readonly onApply: (filter: Filter) => void;
}

/** The title, and under it the draft's chips or, while there are none, the saved filters. */
export function FilterHeader({ draft, onApply }: FilterHeaderProps): ReactElement {
  const { t } = useTranslation('filter');
  const { gutter } = useLayout();
  const { all } = useNamedFilters();
  const editDraft = useEditDraft();
  const share = useShareFilter();
  const [sheetOpen, setSheetOpen] = useState(false);
  const isEmpty = choicesOf(draft).length === 0;
  const usable = all.filter(({ filter }) => choicesOf(filter).length > 0);

  return (
    <View>
      <View style={styles.titleRow}>
        <Text heading={1} style={styles.title} variant="title">
          {t('title')}
        </Text>
        <IconButton
          disabled={isEmpty}
          icon={shareIcon}
          label={t('share')}
          onPress={() => share(draft)}
        />
        <IconButton
          icon={usable.some(({ filter }) => sameFilter(filter, draft)) ? savedIcon : unsavedIcon}
          label={t('saved.title')}
          onPress={() => setSheetOpen(true)}
        />
      </View>
      <View style={styles.chips}>
        <ActiveFilterChips
          filter={draft}
          onRemove={(choice) => editDraft((filter) => withoutChoice(filter, choice))}
        />
        {isEmpty && usable.length === 0 && <Text color="muted">{t('everything')}</Text>}
        {isEmpty && usable.length > 0 && (
          <ChipRow aria-label={t('saved.title')} role="group" scrollInset={gutter}>
            {usable.map(({ name, filter }) => (
              <Chip
                aria-label={t('saved.apply', { name })}
                icon={savedIcon}
                key={name}
                label={name}
                onPress={() => onApply(filter)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      {sheetOpen && (
        <SavedFiltersSheet draft={draft} onApply={onApply} onClose={() => setSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The title sits where other tabs have theirs, though the buttons beside it are taller.
  titleRow: { alignItems: 'center', flexDirection: 'row', marginRight: -12, marginTop: -5 },
  title: { flex: 1 },
  // One height with chips or without, so that the first tick moves nothing.
  chips: { justifyContent: 'center', minHeight: SIZE.touch },
});
