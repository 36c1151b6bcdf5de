import deleteIcon from '@iconify-icons/material-symbols/delete-outline';
import { choicesOf } from '@modules/city/filter/choices';
import type { Filter } from '@modules/city/filter/filter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/group';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useLayout } from '@/hooks/use-layout';

import { useChoiceNames } from '../hooks/use-choice-names';
import { useNamedFilters } from '../hooks/use-named-filters';
import type { NamedFilter } from '../storage/filter-store';
import { SaveFilterForm } from './save-filter-form';

interface SavedFiltersSheetProps {
  readonly draft: Filter;
  readonly onApply: (filter: Filter) => void;
  readonly onClose: () => void;
}

export function SavedFiltersSheet({
  draft,
  onApply,
  onClose,
}: SavedFiltersSheetProps): ReactElement {
  const { t } = useTranslation('filter');
  const { cramped } = useLayout();
  const { summaryOf } = useChoiceNames();
  const { all, save, remove } = useNamedFilters();
  const [deleted, setDeleted] = useState<NamedFilter | null>(null);

  const apply = (filter: Filter): void => {
    onClose();
    onApply(filter);
  };
  const discard = (named: NamedFilter): void => {
    remove(named.name);
    setDeleted(named);
  };
  const restore = (named: NamedFilter): void => {
    save(named);
    setDeleted(null);
  };

  return (
    <Sheet onClose={onClose} title={t('saved.title')}>
      {choicesOf(draft).length > 0 ? (
        <SaveFilterForm filter={draft} onSaved={onClose} />
      ) : (
        <Text color="muted">{t('saved.nothingToSave')}</Text>
      )}
      {deleted && (
        <Notice
          actions={[{ label: t('saved.undo'), onPress: () => restore(deleted) }]}
          message={t('saved.deleted', { name: deleted.name })}
        />
      )}
      {all.length > 0 && (
        <Group>
          {all.map(({ name, filter }) => {
            const summary = summaryOf(choicesOf(filter));
            return (
              <View key={name} style={!cramped && styles.line}>
                <Row
                  aria-label={t('saved.apply', { name })}
                  disabled={!summary}
                  onPress={() => apply(filter)}
                  style={!cramped && styles.words}
                  subtitle={summary === name ? undefined : summary || t('saved.gone')}
                  title={name}
                />
                <IconButton
                  color="muted"
                  icon={deleteIcon}
                  label={t('saved.delete', { name })}
                  onPress={() => discard({ name, filter })}
                />
              </View>
            );
          })}
        </Group>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', marginRight: -12 },
  words: { flex: 1 },
});
