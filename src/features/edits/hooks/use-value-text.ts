import type { EditableField, FieldValue } from '@modules/city/model';
import { formatPhone } from '@modules/city/phones';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

/** Returns a function that puts any value of a field into words. */
export function useValueText(field: EditableField): (value: FieldValue) => string {
  const { t } = useTranslation('edits');
  const { service } = useWording();
  const profile = useProfile();
  return (value) => {
    if (typeof value === 'boolean') return t(value ? 'list.yes' : 'list.notMarked');
    if (!value?.length) return t('list.none');
    if (typeof value === 'string') return value;
    // One phone per line: a narrow screen would otherwise wrap a number at its hyphen.
    return field === 'phones'
      ? value.map((phone) => formatPhone(phone, profile)).join('\n')
      : value.map(service).join(', ');
  };
}
