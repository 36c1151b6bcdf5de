import { writeEditExport } from '@modules/city/edit-export';
import type { Edits } from '@modules/city/edits';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useEditActions } from '@/features/city/hooks/use-edits';
import { useProfile } from '@/hooks/use-city';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/services/services-context';

/** Hands edits to the share sheet, and marks them only once it has taken the file. */
export function useExport(): UseMutationResult<void, Error, Edits> {
  const { t } = useTranslation('edits');
  const { sharing, now } = useServices();
  const { markExported } = useEditActions();
  const profile = useProfile();
  const toast = useToast();
  return useMutation({
    networkMode: 'always',
    async mutationFn(edits) {
      const outcome = await sharing.shareFile({
        name: `najik-${profile.id}-edits-${now().toISOString().slice(0, 10)}.geojson`,
        mimeType: 'application/geo+json',
        text: writeEditExport(edits),
      });
      if (outcome === 'cancelled') return;
      await markExported(edits.map(({ id }) => id)).then(
        () => toast(t(`export.${outcome}`)),
        () => toast(t('export.notMarked'), 'danger')
      );
    },
    onError: () => toast(t('export.failed'), 'danger'),
  });
}
