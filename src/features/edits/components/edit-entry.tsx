import checkIcon from '@iconify-icons/material-symbols/check';
import scheduleIcon from '@iconify-icons/material-symbols/schedule-outline';
import sendIcon from '@iconify-icons/material-symbols/send-outline';
import undoIcon from '@iconify-icons/material-symbols/undo';
import { isLive, standingOf } from '@modules/city/edits';
import type { LocalEdit, Place } from '@modules/city/model';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { SPACE } from '@/constants/theme';
import { useEditActions } from '@/features/city/hooks/use-edits';
import { useLayout } from '@/hooks/use-layout';
import { useToast } from '@/hooks/use-toast';
import { useWording } from '@/hooks/use-wording';

import { useValueText } from '../hooks/use-value-text';

const STATUS_LOOKS = {
  pending: { tone: 'warning', icon: scheduleIcon },
  exported: { tone: 'info', icon: sendIcon },
  superseded: { tone: 'success', icon: checkIcon },
} as const;

const VALUE_LABEL_WIDTH = 40;

interface EditEntryProps {
  readonly edit: LocalEdit;
  /** The place as published, unless an update has removed it. */
  readonly published: Place | undefined;
}

export function EditEntry({ edit, published }: EditEntryProps): ReactElement {
  const { t } = useTranslation('edits');
  const { revert } = useEditActions();
  const { cramped, textScale } = useLayout();
  const wording = useWording();
  const textOf = useValueText(edit.field);
  const toast = useToast();
  const [confirming, setConfirming] = useState(false);

  const standing = standingOf(edit, published);
  const subject = { field: t(`field.${edit.field}`), name: wording.place(published ?? edit.place) };
  const publishedText = textOf(published?.[edit.field] ?? null);
  const labelStyle = { flexShrink: 0, width: VALUE_LABEL_WIDTH * textScale };

  const remove = (): void => {
    setConfirming(false);
    revert(edit.placeId, edit.field).then(
      () => toast(t('revert.done')),
      () => toast(t('revert.failed'), 'danger')
    );
  };

  return (
    <View style={styles.entry}>
      <View style={styles.spread}>
        <Text variant="caption">{subject.field}</Text>
        <Badge label={t(`list.status.${edit.status}`)} {...STATUS_LOOKS[edit.status]} />
      </View>
      <View style={!cramped && styles.line}>
        <Text color="muted" style={labelStyle} variant="small">
          {t('list.old')}
        </Text>
        <Text color="muted" style={styles.value}>
          {textOf(edit.oldValue)}
        </Text>
      </View>
      <View style={!cramped && styles.line}>
        <Text color="muted" style={labelStyle} variant="small">
          {t('list.new')}
        </Text>
        <Text selectable style={styles.value} variant="strong">
          {textOf(edit.newValue)}
        </Text>
      </View>
      {standing === 'published' && (
        <Text color="success" variant="small">
          {t('list.nowPublished')}
        </Text>
      )}
      {standing === 'conflict' && isLive(edit) && (
        <Notice
          actions={[{ label: t('list.takePublished'), onPress: remove }]}
          detail={publishedText}
          message={t('list.conflict')}
          tone="warning"
        />
      )}
      <View style={styles.spread}>
        <Text color="muted" variant="small">
          {wording.date(edit.createdAt)}
        </Text>
        {isLive(edit) ? (
          <TextButton
            aria-label={t('revert.label', subject)}
            color="danger"
            icon={undoIcon}
            label={t('revert.action')}
            onPress={() => setConfirming(true)}
          />
        ) : (
          <TextButton
            aria-label={t('revert.clearLabel', subject)}
            label={t('revert.clear')}
            onPress={remove}
          />
        )}
      </View>
      {confirming && (
        <ConfirmSheet
          body={t(published ? 'revert.body' : 'revert.bodyRemoved', {
            ...subject,
            value: publishedText,
          })}
          confirmLabel={t('revert.action')}
          destructive
          onCancel={() => setConfirming(false)}
          onConfirm={remove}
          title={t('revert.title')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACE.xs, paddingTop: 12 },
  spread: {
    alignItems: 'center',
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  line: { alignItems: 'baseline', flexDirection: 'row', gap: SPACE.xs },
  value: { flexShrink: 1, minWidth: 0 },
});
