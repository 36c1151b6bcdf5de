import { searchWards } from '@modules/city/search/search-options';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Group } from '@/components/group';
import { Text } from '@/components/text';
import { useCity } from '@/hooks/use-city';
import { useLayout } from '@/hooks/use-layout';
import { useWording } from '@/hooks/use-wording';

import type { SearchedListProps } from './option-list-props';
import { OptionRow } from './option-row';

const FIRST_SCREEN_ROWS = 4;
/** A list of hundreds is searched more than it is scrolled, so its end is drawn only on request. */
const SHORT_LIST_ROWS = 60;
const LOCALITIES_SHOWN = 2;

export function WardList({ draft, counts, query, onToggle }: SearchedListProps): ReactElement {
  const { t } = useTranslation('filter');
  const { cramped } = useLayout();
  const wording = useWording();
  const { wards } = useCity();
  const [maxRows, setMaxRows] = useState(SHORT_LIST_ROWS);
  const drawnRows = useDeferredValue(maxRows, FIRST_SCREEN_ROWS);
  const found = searchWards(wards, query, wording.ward(null));
  const listed = found.filter(({ id }, i) => i < drawnRows || draft.wardIds.includes(id));

  return (
    <>
      {listed.length > 0 ? (
        <Group>
          {listed.map(({ id, ward, localities }) => (
            <OptionRow
              count={counts.of({ group: 'wardIds', id })}
              cramped={cramped}
              detail={
                ward
                  ? localities.slice(0, LOCALITIES_SHOWN).map(wording.name).join(', ')
                  : t('wards.outside')
              }
              group="wardIds"
              id={id}
              key={id}
              name={wording.ward(ward)}
              onToggle={onToggle}
            />
          ))}
        </Group>
      ) : (
        <Text color="muted" live>
          {t('wards.none', { query })}
        </Text>
      )}
      {found.length > maxRows && (
        <Button label={t('wards.showAll')} onPress={() => setMaxRows(Infinity)} />
      )}
    </>
  );
}
