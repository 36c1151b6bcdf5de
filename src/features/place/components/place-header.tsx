import editIcon from '@iconify-icons/material-symbols/edit';
import emergencyIcon from '@iconify-icons/material-symbols/emergency';
import { kindOf } from '@modules/city/kind-of';
import { isEmergencyRoom } from '@modules/city/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Deferred } from '@/components/deferred';
import { Icon } from '@/components/icon';
import { KindDisc } from '@/components/kind-disc';
import type { PlaceProps } from '@/components/linked-place';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useEditedFields } from '@/features/city/hooks/use-edits';
import { useTrips } from '@/features/nearby/hooks/use-trips';
import { useCity } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

import { EditedMark } from './edited-mark';

function TravelTime({ place }: PlaceProps): ReactElement | null {
  const wording = useWording();
  const trip = useTrips([place], 1)?.at(0);
  if (typeof trip?.durationS !== 'number') return null;
  return (
    <Text color="muted">
      {[wording.duration(trip.durationS), wording.distance(trip.distanceM)].join(' · ')}
    </Text>
  );
}

export function PlaceHeader({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const wording = useWording();
  const ward = useCity().wardById.get(place.wardId ?? '');
  const edited = useEditedFields(place.id).size > 0;

  const name = wording.place(place);
  const secondName = [place.name, place.localName].find((other) => other && other !== name);
  const scope = place.emergencyScope;
  const care =
    scope === 'specialist'
      ? t('specialistOnly')
      : [t('emergencyCare'), scope !== 'general' && t(`common:scope.${scope}`)]
          .filter(Boolean)
          .join(' · ');

  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <KindDisc kind={kindOf(place.subtype)} />
        <Text style={styles.shrink} variant="caption">
          {[wording.category(place.category), wording.kind(place.subtype), wording.ward(ward)].join(
            ' · '
          )}
        </Text>
      </View>
      <View>
        <Text heading={1} selectable variant="title">
          {name}
        </Text>
        {secondName ? (
          <Text color="muted" selectable variant="figure">
            {secondName}
          </Text>
        ) : null}
      </View>
      <View style={[styles.line, styles.wrapping]}>
        {(place.emergency || isEmergencyRoom(place)) && (
          <View style={[styles.line, styles.shrink]}>
            <Icon color="danger" glyph={emergencyIcon} size={20} />
            <Text color="danger" style={styles.shrink} variant="strong">
              {care}
            </Text>
            <EditedMark field="emergency" placeId={place.id} />
          </View>
        )}
        <Deferred>
          <TravelTime place={place} />
        </Deferred>
        {edited && <Badge icon={editIcon} label={t('locallyEdited')} tone="info" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm },
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm },
  wrapping: { flexWrap: 'wrap' },
  shrink: { flexShrink: 1 },
});
