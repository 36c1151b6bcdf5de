import wifiIcon from '@iconify-icons/material-symbols/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/notice';
import type { UpdateSummary } from '@/features/city/core/update-summary';
import { type UpdateStatus, useStartUpdate } from '@/features/city/hooks/use-update';
import { isNewer } from '@/features/city/net/run-update';
import { updateLogOf } from '@/features/city/storage/update-log';
import { useConnection } from '@/hooks/use-connection';
import { useWording } from '@/hooks/use-wording';
import { useServices } from '@/services/services-context';

function Installed({ places, edits }: UpdateSummary): ReactElement {
  const { t } = useTranslation('settings');
  const placeCounts = (['added', 'changed', 'removed'] as const)
    .filter((change) => places[change] > 0)
    .map((change) => t(`update.places.${change}`, { count: places[change] }));
  const editLines = (['published', 'conflict', 'placeRemoved'] as const)
    .filter((standing) => edits[standing] > 0)
    .map((standing) => t(`update.edits.${standing}`, { count: edits[standing] }));
  const lines = [placeCounts.join(' · ') || t('update.noPlaceChanged'), ...editLines];
  return <Notice detail={lines.join('\n')} message={t('update.installed')} tone="success" />;
}

function Held(): ReactElement | null {
  const { t } = useTranslation('settings');
  const services = useServices();
  const { megabytes } = useWording();
  const { wifi } = useConnection();
  const start = useStartUpdate();
  const held = useStore(updateLogOf(services), (log) => log.held);
  if (!held || !isNewer(services, held)) return null;
  const size = megabytes(held.bytes);
  return (
    <Notice
      actions={[{ label: t('update.insist'), onPress: () => start('insist') }]}
      icon={wifiIcon}
      message={t(wifi === false ? 'update.held' : 'update.heldUnknown', { size })}
    />
  );
}

interface UpdateNoticeProps {
  readonly status: UpdateStatus;
}

/** How the last update ended. */
export function UpdateNotice({ status }: UpdateNoticeProps): ReactElement | null {
  const { t } = useTranslation('settings');
  switch (status.type) {
    case 'installed':
      return <Installed {...status.summary} />;
    case 'current':
      return <Notice message={t('update.current')} tone="success" />;
    case 'needsNewerApp':
      return (
        <Notice
          detail={t('update.needsNewerAppDetail')}
          message={t('update.needsNewerApp')}
          tone="warning"
        />
      );
    case 'failed':
      return (
        <Notice
          detail={t(`update.fault.${status.fault}`)}
          message={t('update.failed')}
          tone="danger"
        />
      );
    // An update can have been held since before this launch.
    case 'idle':
    case 'held':
      return <Held />;
    default:
      return null;
  }
}
