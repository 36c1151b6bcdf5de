import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { useTheme } from '@/hooks/use-theme';

import type { OptionListProps } from './option-list-props';
import { WardMap } from './ward-map';
import { WardShortcuts } from './ward-shortcuts';

/** The ward map, on which wards with a match are tinted, and the shortcuts under it. */
export function WardPicker({ draft, counts, onToggle }: OptionListProps): ReactElement {
  const { t } = useTranslation('filter');
  const theme = useTheme();
  return (
    <>
      <Group>
        <WardMap
          evenSizes
          fillOf={({ id }) =>
            draft.wardIds.includes(id)
              ? { color: theme.action, labelColor: 'onAction' }
              : {
                  color: counts.of({ group: 'wardIds', id }) > 0 ? theme.actionTint : theme.surface,
                }
          }
          label={t('wards.map')}
          onPick={({ id }) => onToggle({ group: 'wardIds', id })}
        />
      </Group>
      <WardShortcuts draft={draft} onToggle={onToggle} />
    </>
  );
}
