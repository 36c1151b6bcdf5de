import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyLines } from '@/components/emergency-lines';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { useProfile } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

import { WhereToSendHelp } from './where-to-send-help';

const FIRST_LINES = ['ambulance', 'police', 'fire'];

/** The emergency numbers and what to tell them. It needs no position, signal or database. */
export function SosHelp(): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const { language } = useWording();
  const { emergencyLines, fictional, name } = useProfile();
  const others = emergencyLines.map(({ id }) => id).filter((id) => !FIRST_LINES.includes(id));
  return (
    <>
      {fictional && (
        <Notice message={t('common:madeUp', { city: name[language] })} tone="warning" />
      )}
      <EmergencyLines only={FIRST_LINES} />
      <WhereToSendHelp />
      {others.length > 0 && (
        <Section title={t('sos.more')}>
          <EmergencyLines only={others} />
        </Section>
      )}
    </>
  );
}
