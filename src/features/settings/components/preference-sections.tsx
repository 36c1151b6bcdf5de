import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { LanguageSwitch } from '@/components/language-switch';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { SwitchRow } from '@/components/switch-row';
import { useSetting } from '@/hooks/use-settings';

const UNITS = ['metric', 'imperial'] as const;

export function PreferenceSections(): ReactElement {
  const { t } = useTranslation('settings');
  const [routeOnPhone, setRouteOnPhone] = useSetting('routeOnPhone');
  const [units, setUnits] = useSetting('units');
  return (
    <>
      <Section title={t('language')}>
        <LanguageSwitch />
      </Section>
      <Section title={t('units.title')}>
        <Segmented
          label={t('units.title')}
          onChange={setUnits}
          segments={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={units}
        />
      </Section>
      <Section title={t('directions.title')}>
        <Group>
          <SwitchRow
            onChange={setRouteOnPhone}
            subtitle={t('directions.onPhoneDetail')}
            title={t('directions.onPhone')}
            value={routeOnPhone}
          />
        </Group>
      </Section>
    </>
  );
}
