import callIcon from '@iconify-icons/material-symbols/call';
import { kindOf } from '@modules/city/kind-of';
import type { Kind } from '@modules/city/kinds';
import { formatPhone } from '@modules/city/phones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/use-city';
import { useDial } from '@/hooks/use-dial';
import { useLayout } from '@/hooks/use-layout';
import { useWording } from '@/hooks/use-wording';

import { Group } from './group';
import { Icon } from './icon';
import { KindDisc } from './kind-disc';
import { Row } from './row';
import { Text } from './text';

interface EmergencyLinesProps {
  /** The ids of the lines to show. With none, all of them. */
  readonly only?: readonly string[];
}

const LOOKS: Readonly<Record<string, Pick<Kind, 'category' | 'icon'>>> = {
  ambulance: { category: 'health', icon: kindOf('ambulance').icon },
  police: kindOf('police'),
  fire: kindOf('fire_station'),
};
const OTHER_LOOK = { category: 'government', icon: callIcon } as const;

/** The city's emergency numbers, one tap to dial. They need no database, position or signal. */
export function EmergencyLines({ only }: EmergencyLinesProps): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile();
  const { language, digits } = useWording();
  const { cramped } = useLayout();
  const dial = useDial();
  const lines = profile.emergencyLines.filter((line) => !only || only.includes(line.id));
  if (lines.length === 0) return null;
  return (
    <Group>
      {lines.map(({ id, label, number }) => {
        const shown = digits(formatPhone(number, profile));
        const fitsBeside = !cramped && !number.startsWith('+');
        return (
          <Row
            aria-label={t('callName', { name: `${label[language]} ${shown}` })}
            key={id}
            leading={!cramped && <KindDisc kind={LOOKS[id] ?? OTHER_LOOK} size={36} />}
            onPress={() => dial(number)}
            subtitle={fitsBeside ? undefined : shown}
            title={label[language]}
            trailing={
              <>
                {fitsBeside && <Text variant="heading">{shown}</Text>}
                <Icon color="action" glyph={callIcon} />
              </>
            }
          />
        );
      })}
    </Group>
  );
}
