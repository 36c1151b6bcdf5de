import callIcon from '@iconify-icons/material-symbols/call';
import { kindOf } from '@modules/city/kind-of';
import type { Place } from '@modules/city/model';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { useDial } from '@/hooks/use-dial';
import { useLayout } from '@/hooks/use-layout';
import { useWording } from '@/hooks/use-wording';

import { IconButton } from './icon-button';
import { KindDisc } from './kind-disc';
import { PlaceFacts } from './place-facts';
import { Text } from './text';
import { Touchable } from './touchable';

interface PlaceRowProps {
  readonly place: Place;
  /** What to say of it after its open status, such as its kind, ward or services. */
  readonly facts: readonly string[];
  /** Says "Hours unknown" where it would otherwise say nothing of the hours. */
  readonly labelUnknown?: boolean;
  /** A time or a distance, with a second one under it. */
  readonly figure?: string;
  readonly figureNote?: string;
  /** For lists whose places are all alike. */
  readonly hideKind?: boolean;
  /** Stands where the call button would, for a place with no phone. */
  readonly withoutPhone?: ReactNode;
  readonly onPress: () => void;
}

export function PlaceRow({
  place,
  facts,
  labelUnknown,
  figure,
  figureNote,
  hideKind,
  withoutPhone,
  onPress,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const { cramped, narrow } = useLayout();
  const dial = useDial();
  const name = useWording().place(place);
  const phone = place.phones.at(0);
  const stackFigure = cramped || (narrow && !hideKind);
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.main}>
        {!hideKind && !cramped && <KindDisc kind={kindOf(place.subtype)} />}
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          <PlaceFacts facts={facts} labelUnknown={labelUnknown} place={place} />
          {stackFigure && figure ? (
            <Text variant="label">{[figure, figureNote].filter(Boolean).join(' · ')}</Text>
          ) : null}
        </View>
        {!stackFigure && figure ? (
          <View style={styles.figures}>
            <Text variant="figure">{figure}</Text>
            {figureNote ? (
              <Text color="muted" variant="small">
                {figureNote}
              </Text>
            ) : null}
          </View>
        ) : null}
      </Touchable>
      {phone ? (
        <IconButton
          color="action"
          icon={callIcon}
          label={t('callName', { name })}
          onPress={() => dial(phone)}
          outlined
        />
      ) : (
        <View style={styles.callSlot}>{withoutPhone}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm },
  main: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: 60,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  callSlot: { width: SIZE.touch },
});
