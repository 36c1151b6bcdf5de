import chevronIcon from '@iconify-icons/material-symbols/chevron-right';
import type { Edits } from '@modules/city/edits';
import { kindOf } from '@modules/city/kind-of';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { KindDisc } from '@/components/kind-disc';
import { Row } from '@/components/row';
import { usePublishedPlaces } from '@/features/city/hooks/use-edits';
import { useCity } from '@/hooks/use-city';
import { useLayout } from '@/hooks/use-layout';
import { useWording } from '@/hooks/use-wording';

import { EditEntry } from './edit-entry';

interface PlaceEditsProps {
  /** All of one place. */
  readonly edits: Edits;
}

export function PlaceEdits({ edits }: PlaceEditsProps): ReactElement {
  const { t } = useTranslation('edits');
  const { wardById } = useCity();
  const { cramped } = useLayout();
  const wording = useWording();
  const [{ placeId, place: remembered }] = edits;
  const published = usePublishedPlaces().get(placeId);
  const place = published ?? remembered;
  const name = wording.place(place);
  const kind = wording.kind(place.subtype);
  const disc = !cramped && <KindDisc kind={kindOf(place.subtype)} />;

  return (
    <Group>
      {published ? (
        <Row
          aria-label={t('list.open', { name })}
          leading={disc}
          onPress={() => router.push({ pathname: '/place', params: { id: placeId } })}
          subtitle={`${kind} · ${wording.ward(wardById.get(published.wardId ?? ''))}`}
          title={name}
          trailing={<Icon color="muted" glyph={chevronIcon} />}
        />
      ) : (
        <Row
          leading={disc}
          subtitle={cramped ? t('list.placeRemoved') : kind}
          title={name}
          trailing={!cramped && <Badge label={t('list.placeRemoved')} tone="danger" />}
        />
      )}
      {edits.map((edit) => (
        <EditEntry edit={edit} key={edit.id} published={published} />
      ))}
    </Group>
  );
}
