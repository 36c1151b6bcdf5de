import lockIcon from '@iconify-icons/material-symbols/lock-outline';
import { kindOf } from '@modules/city/kind-of';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { KindDisc } from '@/components/kind-disc';
import type { PlaceProps } from '@/components/linked-place';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useCity } from '@/hooks/use-city';
import { useLayout } from '@/hooks/use-layout';
import { useWording } from '@/hooks/use-wording';

/** The name, category, ward and position, which only the steward can change. */
export function FixedFacts({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation('edits');
  const { cramped } = useLayout();
  const wording = useWording();
  const ward = wording.ward(useCity().wardById.get(place.wardId ?? ''));
  const position = wording.digits(`${place.lat.toFixed(5)}, ${place.lon.toFixed(5)}`);
  return (
    <View style={styles.facts}>
      <Group>
        <Row
          leading={!cramped && <KindDisc kind={kindOf(place.subtype)} />}
          subtitle={`${wording.category(place.category)} · ${wording.kind(place.subtype)} · ${ward}\n${position}`}
          title={wording.place(place)}
          trailing={<Icon color="muted" glyph={lockIcon} size={20} />}
        />
      </Group>
      <Text color="muted" variant="small">
        {t('form.readOnly')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACE.sm },
});
