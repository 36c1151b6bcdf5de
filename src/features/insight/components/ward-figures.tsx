import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Group } from '@/components/group';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useCity } from '@/hooks/use-city';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';

import { type Figures, sumOf } from '../core/figures';
import { BarChart } from './bar-chart';
import { ShadedWards } from './shaded-wards';

interface WardFiguresProps {
  readonly figures: Figures;
  readonly onPick: (wardId: string) => void;
}

/** Where the matches are, and where there are none. */
export function WardFigures({
  figures: { topWards, otherWards, emptyWards },
  onPick,
}: WardFiguresProps): ReactElement {
  const { t } = useTranslation(['insight', 'common']);
  const theme = useTheme();
  const wording = useWording();
  const { wardById } = useCity();

  const bars = topWards.map((tally) => {
    const ward = wardById.get(tally.id);
    const locality = ward?.number === null ? undefined : ward?.localities.at(0);
    const note = locality && wording.name(locality);
    return { ...tally, label: wording.ward(ward), note, color: theme.action };
  });
  const otherCount = otherWards.filter(({ id }) => wardById.has(id)).length;
  const rest = [
    otherCount > 0 && t('wards.count', { count: otherCount }),
    otherCount < otherWards.length && t('common:unassigned'),
  ].filter(Boolean);

  return (
    <>
      <Section title={rest.length > 0 ? t('wards.top', { top: bars.length }) : t('wards.title')}>
        <Group>
          {wardById.size > 0 && (
            <ShadedWards onPick={onPick} tallies={[...topWards, ...otherWards]} />
          )}
          <BarChart bars={bars} label={t('wards.title')} onPick={onPick} />
          {rest.length > 0 && (
            <Row
              subtitle={rest.join(' · ')}
              title={t('wards.rest')}
              titleVariant="body"
              trailing={<Text variant="figure">{wording.number(sumOf(otherWards))}</Text>}
            />
          )}
        </Group>
      </Section>
      {emptyWards.length > 0 && (
        <Section note={t('wards.emptyNote')} title={t('wards.empty', { count: emptyWards.length })}>
          <ChipRow aria-label={t('wards.empty', { count: emptyWards.length })} role="group">
            {emptyWards.map((ward) => (
              <Chip key={ward.id} label={wording.ward(ward)} onPress={() => onPick(ward.id)} />
            ))}
          </ChipRow>
        </Section>
      )}
    </>
  );
}
