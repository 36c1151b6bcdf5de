import type { Place } from '@modules/city/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenStatus } from '@/hooks/use-open-status';

import { Text } from './text';

interface PlaceFactsProps {
  readonly place: Place;
  readonly facts: readonly string[];
  readonly labelUnknown?: boolean;
}

const STATUS_COLORS = { open: 'success', closed: 'danger', unknown: 'muted' } as const;

/** One line that starts with whether the place is open. */
export function PlaceFacts({ place, facts, labelUnknown }: PlaceFactsProps): ReactElement | null {
  const { t } = useTranslation();
  const status = useOpenStatus()(place);
  const showsStatus = status !== 'unknown' || labelUnknown;
  if (!showsStatus && facts.length === 0) return null;
  return (
    <Text color="muted" variant="small">
      {showsStatus && (
        <Text color={STATUS_COLORS[status]} variant={status === 'unknown' ? 'small' : 'label'}>
          {t(`status.${status}`)}
        </Text>
      )}
      {(showsStatus ? ['', ...facts] : facts).join(' · ')}
    </Text>
  );
}
