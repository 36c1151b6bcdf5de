import editIcon from '@iconify-icons/material-symbols/edit';
import type { EditableField } from '@modules/city/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { useEditedFields } from '@/features/city/hooks/use-edits';

interface EditedMarkProps {
  readonly placeId: string;
  readonly field: EditableField;
}

/** Shows only when the resident has edited the field. */
export function EditedMark({ placeId, field }: EditedMarkProps): ReactElement | null {
  const { t } = useTranslation('place');
  return useEditedFields(placeId).has(field) ? (
    <Badge icon={editIcon} label={t('edited')} tone="info" />
  ) : null;
}
