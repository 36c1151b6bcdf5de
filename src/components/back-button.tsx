import backIcon from '@iconify-icons/material-symbols/arrow-back';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';

interface BackButtonProps {
  readonly outlined?: boolean;
}

/** A screen opened from a link has the map behind it too: see the root layout's anchor. */
export function BackButton({ outlined }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={backIcon}
      label={t('back')}
      onPress={() => router.back()}
      outlined={outlined}
    />
  );
}
