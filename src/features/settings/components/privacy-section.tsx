import editsIcon from '@iconify-icons/material-symbols/edit-note';
import mapIcon from '@iconify-icons/material-symbols/map';
import routeIcon from '@iconify-icons/material-symbols/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Section } from '@/components/section';

const SENT = [
  { id: 'routes', icon: routeIcon },
  { id: 'requests', icon: mapIcon },
  { id: 'edits', icon: editsIcon },
] as const;

export function PrivacySection(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Section note={t('privacy.note')} title={t('privacy.title')}>
      <Group>
        {SENT.map(({ id, icon }) => (
          <Row
            key={id}
            leading={<Icon color="muted" glyph={icon} />}
            subtitle={t(`privacy.${id}Detail`)}
            title={t(`privacy.${id}`)}
          />
        ))}
      </Group>
    </Section>
  );
}
