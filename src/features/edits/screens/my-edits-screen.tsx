import editNoteIcon from '@iconify-icons/material-symbols/edit-note';
import shareIcon from '@iconify-icons/material-symbols/share';
import { isLive } from '@modules/city/edits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { Text } from '@/components/text';
import { useEdits } from '@/features/city/hooks/use-edits';

import { PlaceEdits } from '../components/place-edits';
import { groupEdits } from '../core/group-edits';
import { useExport } from '../hooks/use-export';

export function MyEditsScreen(): ReactElement {
  const { t } = useTranslation(['edits', 'common']);
  const edits = useEdits();
  const exporting = useExport();
  const title = t('common:tabs.edits');

  if (edits.length === 0) {
    return (
      <Page inTabs title={title}>
        <EmptyState body={t('list.emptyDetail')} icon={editNoteIcon} title={t('list.empty')}>
          <Button label={t('common:goToMap')} onPress={() => router.navigate('/')} />
        </EmptyState>
      </Page>
    );
  }

  const groups = groupEdits(edits);
  // Exported edits go again too, since a share sheet does not say whether the file was sent.
  const live = edits.filter(isLive);
  const pendingCount = live.filter(({ status }) => status === 'pending').length;
  const places = t('common:places', { count: groups.length });
  return (
    <Page
      footer={
        live.length > 0 && (
          <Button
            busy={exporting.isPending}
            icon={shareIcon}
            label={t('export.action')}
            onPress={() => exporting.mutate(live)}
            variant={pendingCount > 0 ? 'primary' : 'secondary'}
          />
        )
      }
      inTabs
      subtitle={
        pendingCount > 0 ? `${places} · ${t('list.pending', { count: pendingCount })}` : places
      }
      title={title}
    >
      {groups.map((group) => (
        <PlaceEdits edits={group} key={group[0].placeId} />
      ))}
      {live.length > 0 && (
        <Text color="muted" variant="small">
          {t('export.about')}
        </Text>
      )}
    </Page>
  );
}
