import { type Choice, choicesOf, toggleChoice } from '@modules/city/filter/choices';
import { MAX_QUERY_CHARS } from '@modules/city/filter/filter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/search-field';
import { Segmented } from '@/components/segmented';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { useEditDraft } from '../hooks/use-draft';
import { usePlaceIndex } from '../hooks/use-filter';
import type { OptionListProps } from './option-list-props';
import { Requirements } from './requirements';
import { TypeList } from './type-list';
import { WardList } from './ward-list';
import { WardPicker } from './ward-picker';

type FilterOptionsProps = Omit<OptionListProps, 'onToggle'>;
type Half = 'types' | 'wards';

/** The tab's two halves. Each has its quick choices first and its long list after, or beside. */
export function FilterOptions({ draft, counts }: FilterOptionsProps): ReactElement {
  const { t } = useTranslation('filter');
  const { wide, textScale } = useLayout();
  const index = usePlaceIndex();
  const editDraft = useEditDraft();
  const [half, setHalf] = useState<Half>('types');
  const [query, setQuery] = useState('');

  const onToggle = (choice: Choice): void =>
    editDraft((filter) => toggleChoice(index, filter, choice));
  const turnTo = (value: Half): void => {
    setHalf(value);
    setQuery('');
  };
  const labelOf = (value: Half, figure: number): string => {
    const name = t(`halves.${value}`);
    return figure > 0 ? t('withFigure', { name, figure }) : name;
  };
  const typeChoices = choicesOf({ ...draft, wardIds: [], query: '' });
  const [Quick, List] = half === 'types' ? [Requirements, TypeList] : [WardPicker, WardList];
  const sideBySide = wide && textScale < 1.3;
  const column = [styles.stack, sideBySide && styles.column];
  const searching = query.trim() !== '';
  // What a search finds must show above the keyboard.
  const listFirst = searching && !sideBySide;
  const quick = (
    <View style={column}>
      <Quick counts={counts} draft={draft} onToggle={onToggle} />
    </View>
  );

  return (
    <>
      <Segmented
        label={t('halves.label')}
        onChange={turnTo}
        segments={[
          { value: 'types', label: labelOf('types', typeChoices.length) },
          { value: 'wards', label: labelOf('wards', draft.wardIds.length) },
        ]}
        value={half}
      />
      <View style={[styles.half, sideBySide ? styles.columns : styles.stack]}>
        {!listFirst && quick}
        <View style={column}>
          <SearchField
            label={t(`${half}.search`)}
            maxLength={MAX_QUERY_CHARS}
            onChangeText={setQuery}
            value={query}
          />
          <List
            counts={counts}
            draft={draft}
            key={String(searching)}
            onToggle={onToggle}
            query={query}
          />
        </View>
        {listFirst && quick}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  half: { marginTop: SPACE.xs },
  stack: { gap: SPACE.sm },
  columns: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
});
