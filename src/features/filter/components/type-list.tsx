import { kindsIn } from '@modules/city/filter/place-index';
import { CATEGORY_IDS, type CategoryId } from '@modules/city/model';
import { searchKinds } from '@modules/city/search/search-options';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { Text } from '@/components/text';
import { useLayout } from '@/hooks/use-layout';
import { useWording } from '@/hooks/use-wording';

import { usePlaceIndex } from '../hooks/use-filter';
import { CategoryRow } from './category-row';
import type { SearchedListProps } from './option-list-props';
import { OptionRow } from './option-row';

/** The categories, which open into their kinds. A search opens every one that it finds. */
export function TypeList({ counts, query, onToggle }: SearchedListProps): ReactElement {
  const { t } = useTranslation('filter');
  const { cramped } = useLayout();
  const wording = useWording();
  const index = usePlaceIndex();
  const [opened, setOpened] = useState<Partial<Record<CategoryId, boolean>>>({});
  const found = searchKinds(index, query);

  const expand = (id: CategoryId, expanded: boolean): void =>
    setOpened((others) => ({ ...others, [id]: expanded }));

  const rows = CATEGORY_IDS.flatMap((category) => {
    const kinds = kindsIn(index, category);
    const listed = kinds.filter((id) => found.includes(id));
    if (listed.length === 0) return [];
    const expanded = opened[category] ?? query.trim() !== '';
    return [
      <CategoryRow
        count={counts.of({ group: 'categories', id: category })}
        expanded={expanded}
        id={category}
        key={category}
        onExpand={expand}
        onToggle={onToggle}
      />,
      ...(expanded ? listed : []).map((id) => (
        <OptionRow
          count={counts.of({ group: 'subtypes', id })}
          cramped={cramped}
          group="subtypes"
          id={id}
          key={`${category}/${id}`}
          name={wording.kind(id)}
          onToggle={onToggle}
        />
      )),
    ];
  });

  return rows.length > 0 ? (
    <Group>{rows}</Group>
  ) : (
    <Text color="muted" live>
      {t('types.none', { query })}
    </Text>
  );
}
