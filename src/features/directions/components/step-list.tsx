import arriveIcon from '@iconify-icons/material-symbols/location-on';
import departIcon from '@iconify-icons/material-symbols/navigation';
import roundaboutIcon from '@iconify-icons/material-symbols/roundabout-right';
import straightIcon from '@iconify-icons/material-symbols/straight';
import leftIcon from '@iconify-icons/material-symbols/turn-left';
import rightIcon from '@iconify-icons/material-symbols/turn-right';
import sharpLeftIcon from '@iconify-icons/material-symbols/turn-sharp-left';
import sharpRightIcon from '@iconify-icons/material-symbols/turn-sharp-right';
import slightLeftIcon from '@iconify-icons/material-symbols/turn-slight-left';
import slightRightIcon from '@iconify-icons/material-symbols/turn-slight-right';
import uTurnIcon from '@iconify-icons/material-symbols/u-turn-right';
import type { Glyph } from '@modules/city/glyph';
import type { Maneuver, RouteStep } from '@modules/city/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/divider';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useLayout } from '@/hooks/use-layout';
import { useWording } from '@/hooks/use-wording';

import { stepText } from '../core/step-text';

interface StepListProps {
  readonly steps: readonly RouteStep[];
  readonly destination: string;
  /** From where the road ends to the door. */
  readonly doorGapM: number;
}

const ICONS: Readonly<Record<Maneuver, Glyph>> = {
  depart: departIcon,
  straight: straightIcon,
  'slight-left': slightLeftIcon,
  left: leftIcon,
  'sharp-left': sharpLeftIcon,
  'slight-right': slightRightIcon,
  right: rightIcon,
  'sharp-right': sharpRightIcon,
  'u-turn': uTurnIcon,
  roundabout: roundaboutIcon,
  arrive: arriveIcon,
};

const GAP_WORTH_SAYING_M = 40;

export function StepList({ steps, destination, doorGapM }: StepListProps): ReactElement {
  const { t } = useTranslation('directions');
  const { name, shortDistance } = useWording();
  const { cramped } = useLayout();
  const lastStretch =
    doorGapM > GAP_WORTH_SAYING_M ? t('offRoad', { distance: shortDistance(doorGapM) }) : undefined;
  return (
    <View aria-label={t('steps')} role="list">
      {steps.map((step, index) => {
        const arrives = step.maneuver === 'arrive';
        const length = shortDistance(step.distanceM);
        const below = cramped ? length : undefined;
        return (
          // Counted from the end, as steps leave the top of the list.
          <View key={steps.length - index} role="listitem">
            {index > 0 && <Divider />}
            <Row
              leading={
                <Icon color={index === 0 ? 'action' : 'text'} glyph={ICONS[step.maneuver]} />
              }
              subtitle={arrives ? lastStretch : below}
              title={stepText(t, name, step, destination)}
              titleVariant={index === 0 ? 'strong' : 'body'}
              trailing={!arrives && !cramped && <Text variant="figure">{length}</Text>}
            />
          </View>
        );
      })}
    </View>
  );
}
