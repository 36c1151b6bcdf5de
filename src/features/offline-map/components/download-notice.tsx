import wifiIcon from '@iconify-icons/material-symbols/wifi';
import offlineIcon from '@iconify-icons/material-symbols/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useWording } from '@/hooks/use-wording';

import type { MapDownload } from '../hooks/use-map-download';
import { RESERVE_BYTES } from '../net/download-tiles';

interface DownloadNoticeProps {
  readonly download: MapDownload;
}

/** Why the download has stopped, and what to do about it. */
export function DownloadNotice({ download }: DownloadNoticeProps): ReactElement | null {
  const { t } = useTranslation('offlineMap');
  const { megabytes } = useWording();
  const { region, hold, expectedBytes, start } = download;
  if (region.fault) {
    const needed = megabytes(expectedBytes - region.bytes + RESERVE_BYTES);
    return (
      <Notice
        detail={t(`fault.${region.fault}Detail`, { needed })}
        message={t(`fault.${region.fault}`)}
        tone="danger"
      />
    );
  }
  if (!hold) return null;
  const consent = hold === 'wifi' ? 'mobileData' : 'download';
  return (
    <Notice
      actions={
        hold === 'offline'
          ? []
          : [{ label: t(`hold.${hold}Action`), onPress: () => start(consent) }]
      }
      detail={t(`hold.${hold}Detail`)}
      icon={hold === 'offline' ? offlineIcon : wifiIcon}
      message={t(`hold.${hold}`)}
    />
  );
}
