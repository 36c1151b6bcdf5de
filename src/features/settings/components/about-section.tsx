import historyIcon from '@iconify-icons/material-symbols/history';
import linkIcon from '@iconify-icons/material-symbols/open-in-new';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { useCity } from '@/hooks/use-city';
import { useToast } from '@/hooks/use-toast';
import { useWording } from '@/hooks/use-wording';
import { useServices } from '@/services/services-context';

import { dataAge } from '../core/data-age';
import { SourcesRow } from './sources-row';

const LICENCE_URL = 'https://www.openstreetmap.org/copyright';

export function AboutSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { links, now } = useServices();
  const { date, language } = useWording();
  const { meta, profile } = useCity();
  const toast = useToast();
  const { month, wholeYears } = dataAge(meta.sources, now());
  const openLicence = (): Promise<void> =>
    links
      .openWebsite(LICENCE_URL)
      .catch(() => toast(t('about.linkFailed', { url: LICENCE_URL }), 'danger'));

  return (
    <Section title={t('about.title')}>
      {profile.fictional ? (
        <Notice message={t('common:madeUp', { city: profile.name[language] })} tone="warning" />
      ) : (
        <Notice
          detail={
            wholeYears > 0 ? t('about.ageYears', { count: wholeYears }) : t('about.ageRecent')
          }
          icon={historyIcon}
          message={t('about.age', { date: date(month) })}
          tone={wholeYears > 0 ? 'warning' : 'info'}
        />
      )}
      <Group>
        <SourcesRow />
        {!profile.fictional && (
          <Row
            onPress={openLicence}
            role="link"
            subtitle={t('about.licenceDetail')}
            title={t('about.licence')}
            trailing={<Icon color="action" glyph={linkIcon} size={20} />}
          />
        )}
        {profile.credits.length > 0 && (
          <Row subtitle={profile.credits.join('\n')} title={t('about.thanks')} />
        )}
      </Group>
    </Section>
  );
}
