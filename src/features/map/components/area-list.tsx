import closeIcon from '@iconify-icons/material-symbols/close';
import type { LonLat } from '@modules/city/model';
import { searchList } from '@modules/city/search/word-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/divider';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useCity } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

import { startAreasOf } from '../core/start-areas';
import { useBackAction } from '../hooks/use-back-action';

interface AreaListProps {
  readonly onChoose: (point: LonLat) => void;
  readonly onClose: () => void;
}

/** The way to a starting point that needs no map. */
export function AreaList({ onChoose, onClose }: AreaListProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const wording = useWording();
  const rows = startAreasOf(useCity()).map(({ locality, ward, point }) => ({
    point,
    title: locality ? wording.name(locality) : wording.ward(ward),
    subtitle: locality && ward ? wording.ward(ward) : undefined,
    words: [locality?.name, locality?.localName, wording.ward(ward), ward?.number].join(' '),
  }));
  const [query, setQuery] = useState('');
  useBackAction(onClose);

  return (
    <>
      <View style={styles.header}>
        <Text heading={1} style={styles.title} variant="heading">
          {t('start.chooseArea')}
        </Text>
        <IconButton color="muted" icon={closeIcon} label={t('common:close')} onPress={onClose} />
      </View>
      <View style={styles.padded}>
        <SearchField
          autoFocus
          label={t('start.searchAreas')}
          onChangeText={setQuery}
          value={query}
        />
      </View>
      <FlatList
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="muted" live>
            {t('start.noArea')}
          </Text>
        }
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.padded}
        data={searchList(rows, (row) => row.words, query)}
        keyExtractor={(row) => `${row.title} ${row.point}`}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <Row onPress={() => onChoose(item.point)} subtitle={item.subtitle} title={item.title} />
        )}
        windowSize={3}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  title: { flex: 1 },
  padded: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.md },
});
