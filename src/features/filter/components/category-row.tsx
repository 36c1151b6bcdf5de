import closedIcon from '@iconify-icons/material-symbols/keyboard-arrow-down';
import openIcon from '@iconify-icons/material-symbols/keyboard-arrow-up';
import { CATEGORIES } from '@modules/city/categories';
import type { Choice } from '@modules/city/filter/choices';
import type { CategoryId } from '@modules/city/model';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/check-mark';
import { Icon } from '@/components/icon';
import { KindDisc } from '@/components/kind-disc';
import { Row } from '@/components/row';
import { Touchable } from '@/components/touchable';
import { SIZE, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useWording } from '@/hooks/use-wording';

import { useCheckState } from '../hooks/use-draft';
import { OptionCount } from './option-count';

interface CategoryRowProps {
  readonly id: CategoryId;
  readonly count: number;
  readonly expanded: boolean;
  readonly onToggle: (choice: Choice) => void;
  readonly onExpand: (id: CategoryId, expanded: boolean) => void;
}

/** Two controls side by side: the box ticks the whole category, and the rest opens its kinds. */
export const CategoryRow = memo(function CategoryRow({
  id,
  count,
  expanded,
  onToggle,
  onExpand,
}: CategoryRowProps): ReactElement {
  const { t } = useTranslation(['filter', 'common']);
  const { cramped } = useLayout();
  const name = useWording().category(id);
  const checked = useCheckState({ group: 'categories', id });
  return (
    <View style={styles.row}>
      <Touchable
        aria-checked={checked}
        aria-label={t('option', { name, count })}
        onPress={() => onToggle({ group: 'categories', id })}
        role="checkbox"
        style={styles.box}
      >
        <CheckMark checked={checked} />
      </Touchable>
      <Row
        aria-expanded={expanded}
        aria-label={t('types.kindsOf', { category: name })}
        leading={!cramped && <KindDisc kind={{ category: id, icon: CATEGORIES[id].icon }} />}
        onPress={() => onExpand(id, !expanded)}
        style={styles.opener}
        subtitle={cramped ? t('common:places', { count }) : undefined}
        title={name}
        trailing={
          <View style={styles.end}>
            {!cramped && <OptionCount count={count} />}
            <Icon glyph={expanded ? openIcon : closedIcon} />
          </View>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  box: { alignItems: 'center', justifyContent: 'center', marginLeft: -12, width: SIZE.touch },
  opener: { flex: 1 },
  end: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm },
});
