import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/fact-row';
import { Group } from '@/components/group';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { CityContext } from '@/hooks/use-city';
import { useDevicePosition, usePositionStore } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';

import { nearestLandmark, nearestLocality } from '../core/whereabouts';

/** The user's position in words to read to a dispatcher. With no city open, the coordinates alone. */
export function WhereToSendHelp(): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const wording = useWording();
  const city = use(CityContext);
  const device = useDevicePosition();
  const chosen = usePositionStore((state) => state.startPoint);
  const reading = !chosen && 'point' in device ? device : null;
  const point = chosen ?? reading?.point;

  if (!point) {
    return (
      <Section title={t('sos.where')}>
        <Text color="muted">{t('sos.noPosition')}</Text>
      </Section>
    );
  }

  const ward = city?.wardAt(point);
  const locality = city && nearestLocality(city, point);
  const landmark = city && nearestLandmark(city, point);
  // A named ward often shares its name with a locality.
  const areaNames = new Set([
    locality && wording.name(locality),
    ward && wording.ward(ward),
    ward && city?.profile.name[wording.language],
  ]);
  const area = [...areaNames].filter(Boolean).join(', ');
  const [lon, lat] = point.map((degrees) => wording.digits(Math.abs(degrees).toFixed(5)));

  return (
    <Section title={t(chosen ? 'sos.whereChosen' : 'sos.where')}>
      {reading?.status === 'outside' && <Notice message={t('common:position.outside')} />}
      {reading && !reading.reliable && (
        <Notice
          message={t('roughPosition', { distance: wording.shortDistance(reading.accuracyM) })}
          tone="warning"
        />
      )}
      <Group>
        {area !== '' && (
          <FactRow label={t('sos.area')}>
            <Text selectable variant="strong">
              {area}
            </Text>
          </FactRow>
        )}
        {landmark && (
          <FactRow label={t('sos.near')}>
            <Text selectable>{wording.place(landmark.thing)}</Text>
            <Text color="muted" variant="small">
              {t('sos.away', { distance: wording.shortDistance(landmark.distanceM) })}
            </Text>
          </FactRow>
        )}
        <FactRow label={t('sos.position')}>
          {t('sos.coordinates', {
            lat,
            lon,
            northSouth: t(point[1] < 0 ? 'sos.south' : 'sos.north'),
            eastWest: t(point[0] < 0 ? 'sos.west' : 'sos.east'),
          })}
        </FactRow>
      </Group>
    </Section>
  );
}
