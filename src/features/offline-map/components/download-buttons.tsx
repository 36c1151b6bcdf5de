import deleteIcon from '@iconify-icons/material-symbols/delete-outline';
import downloadIcon from '@iconify-icons/material-symbols/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useToast } from '@/hooks/use-toast';
import { useWording } from '@/hooks/use-wording';

import { WARNING_BYTES } from '../core/tile-region';
import type { MapDownload } from '../hooks/use-map-download';

interface DownloadButtonsProps {
  readonly download: MapDownload;
}

export function DownloadButtons({ download }: DownloadButtonsProps): ReactElement {
  const { t } = useTranslation('offlineMap');
  const { megabytes } = useWording();
  const toast = useToast();
  const [question, setQuestion] = useState<'large' | 'remove' | null>(null);
  const { region, deleting, expectedBytes, start, cancel, remove } = download;
  const downloading = region.state === 'downloading';
  const hasTiles = region.tileCount > 0;

  function begin(): void {
    if (expectedBytes - region.bytes > WARNING_BYTES) setQuestion('large');
    else start('download');
  }

  function confirm(): void {
    setQuestion(null);
    if (question === 'large') start('download');
    else remove().catch((error: Error) => toast(t('remove.failed', { cause: error.message })));
  }

  return (
    <>
      {/* One button starts and cancels, so that it keeps the keyboard's focus. */}
      {region.state !== 'complete' && !deleting && (
        <Button
          icon={downloading ? undefined : downloadIcon}
          label={t(downloading ? 'cancel' : hasTiles ? 'resume' : 'download')}
          onPress={downloading ? cancel : begin}
          variant={downloading ? undefined : 'primary'}
        />
      )}
      {hasTiles && !downloading && (
        <Button
          busy={deleting}
          icon={deleteIcon}
          label={t(deleting ? 'remove.busy' : 'remove.action')}
          onPress={() => setQuestion('remove')}
        />
      )}
      {question && (
        <ConfirmSheet
          body={t(`${question}.body`, {
            expected: megabytes(expectedBytes),
            limit: megabytes(WARNING_BYTES),
          })}
          confirmLabel={t(`${question}.confirm`)}
          destructive={question === 'remove'}
          onCancel={() => setQuestion(null)}
          onConfirm={confirm}
          title={t(`${question}.title`)}
        />
      )}
    </>
  );
}
