import type { Choice } from '@modules/city/filter/choices';
import { kindOf } from '@modules/city/kind-of';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckMark } from '@/components/check-mark';
import { KindDisc } from '@/components/kind-disc';
import { Row } from '@/components/row';

import { useCheckState } from '../hooks/use-draft';
import { OptionCount } from './option-count';

interface OptionRowProps {
  readonly group: 'subtypes' | 'wardIds';
  readonly id: string;
  readonly name: string;
  readonly detail?: string;
  readonly count: number;
  /** Gives the name the whole line. */
  readonly cramped: boolean;
  readonly onToggle: (choice: Choice) => void;
}

/** A kind or a ward. Its props are plain values, so a tap redraws only the rows that it changes. */
export const OptionRow = memo(function OptionRow({
  group,
  id,
  name,
  detail,
  count,
  cramped,
  onToggle,
}: OptionRowProps): ReactElement {
  const { t } = useTranslation(['filter', 'common']);
  const checked = useCheckState({ group, id });
  const nested = group === 'subtypes' && !cramped;
  return (
    <Row
      aria-checked={checked}
      aria-label={t('option', { name: detail ? `${name}, ${detail}` : name, count })}
      leading={
        <>
          <CheckMark checked={checked} />
          {nested && <KindDisc kind={kindOf(id)} size={26} />}
        </>
      }
      onPress={() => onToggle({ group, id })}
      role="checkbox"
      style={nested && styles.nested}
      subtitle={cramped ? `${t('common:places', { count })}\n${detail ?? ''}`.trim() : detail}
      title={name}
      titleColor={count > 0 || checked ? 'text' : 'muted'}
      titleVariant={group === 'wardIds' ? 'strong' : 'body'}
      trailing={!cramped && <OptionCount count={count} />}
    />
  );
});

const styles = StyleSheet.create({
  // The count lines up with its category's, which has an arrow after it.
  nested: { paddingLeft: 20, paddingRight: 32 },
});
