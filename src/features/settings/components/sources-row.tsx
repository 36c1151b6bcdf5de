import openIcon from '@iconify-icons/material-symbols/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { useCity } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

import { sourceYears } from '../core/data-age';

/** Opens the list of the files that the dataset was built from, each with its own date. */
export function SourcesRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { date, digits } = useWording();
  const { sources } = useCity().meta;
  const [open, setOpen] = useState(false);
  const content = (count: number): string =>
    count > 0 ? t('common:places', { count }) : t('about.noPlaces');
  return (
    <>
      <Row
        onPress={() => setOpen(true)}
        subtitle={t('about.sourceFiles', {
          count: sources.length,
          dates: digits(sourceYears(sources)),
        })}
        title={t('about.sources')}
        trailing={<Icon color="muted" glyph={openIcon} />}
      />
      {open && (
        <Sheet onClose={() => setOpen(false)} title={t('about.sources')}>
          <Group>
            {sources.map((source) => (
              <Row
                key={source.file}
                subtitle={source.file}
                title={`${date(source.date)} · ${content(source.placeCount)}`}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
