import locationOffIcon from '@iconify-icons/material-symbols/location-disabled';
import locatingIcon from '@iconify-icons/material-symbols/location-searching';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevicePosition, usePositionStore } from '@/hooks/use-position';
import { useServices } from '@/services/services-context';

import { Notice, type NoticeAction } from './notice';

/** Says why the device gives no position inside the city, and what to do about it. */
export function PositionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { openSettings } = useServices().links;
  const { status } = useDevicePosition();
  const requestPermission = usePositionStore((state) => state.requestPermission);
  if (status === 'inside') return null;

  const actions: NoticeAction[] = [];
  if (status === 'denied' && openSettings) {
    actions.push({ label: t('position.openSettings'), onPress: openSettings });
  } else if (status !== 'locating' && status !== 'outside') {
    actions.push({
      label: t(status === 'unasked' ? 'position.allow' : 'tryAgain'),
      onPress: requestPermission,
    });
  }
  actions.push({ label: t('position.setStart'), onPress: () => router.push('/start') });

  return (
    <Notice
      actions={actions}
      detail={status === 'denied' && !openSettings ? t('position.deniedInBrowser') : undefined}
      icon={status === 'locating' || status === 'unasked' ? locatingIcon : locationOffIcon}
      message={t(`position.${status}`)}
    />
  );
}
