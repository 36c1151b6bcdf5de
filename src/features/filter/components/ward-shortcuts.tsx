import addIcon from '@iconify-icons/material-symbols/add';
import myLocationIcon from '@iconify-icons/material-symbols/my-location';
import { withWards } from '@modules/city/filter/choices';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Notice } from '@/components/notice';
import { PositionNotice } from '@/components/position-notice';
import { useCity } from '@/hooks/use-city';
import { useDevicePosition, useOrigin } from '@/hooks/use-position';
import { useTheme } from '@/hooks/use-theme';

import { useEditDraft } from '../hooks/use-draft';
import type { OptionListProps } from './option-list-props';

type WardShortcutsProps = Omit<OptionListProps, 'counts'>;

export function WardShortcuts({ draft, onToggle }: WardShortcutsProps): ReactElement {
  const { t } = useTranslation('filter');
  const theme = useTheme();
  const { wardAt, wardById } = useCity();
  const editDraft = useEditDraft();
  const origin = useOrigin();
  const device = useDevicePosition();
  const [asked, setAsked] = useState(false);
  const awaitingPosition = useRef(false);

  const myWardId = origin ? wardAt(origin.point)?.id : undefined;
  const isRough = origin?.source === 'device' && device.status === 'inside' && !device.reliable;
  const neighbourIds = draft.wardIds
    .flatMap((id) => wardById.get(id)?.neighbourIds ?? [])
    .filter((id) => !draft.wardIds.includes(id));

  useEffect(() => {
    if (!myWardId || !awaitingPosition.current) return;
    awaitingPosition.current = false;
    editDraft((filter) => withWards(filter, [myWardId]));
  }, [myWardId, editDraft]);

  const toggleMyWard = (): void => {
    setAsked(true);
    if (myWardId) onToggle({ group: 'wardIds', id: myWardId });
    else awaitingPosition.current = true;
  };

  return (
    <>
      <ChipRow>
        <Chip
          icon={myLocationIcon}
          iconTint={theme.action}
          label={t('wards.mine')}
          onPress={toggleMyWard}
          role="checkbox"
          selected={draft.wardIds.some((id) => id === myWardId)}
        />
        <Chip
          disabled={neighbourIds.length === 0}
          icon={addIcon}
          iconTint={theme.action}
          label={t('wards.neighbours')}
          onPress={() => editDraft((filter) => withWards(filter, neighbourIds))}
        />
      </ChipRow>
      {asked && !origin && <PositionNotice />}
      {asked && origin && !myWardId && <Notice message={t('wards.inNone')} />}
      {asked && myWardId && isRough && <Notice message={t('wards.rough')} tone="warning" />}
    </>
  );
}
