import type { Choice } from '@modules/city/filter/choices';
import { useTranslation } from 'react-i18next';

import { useCity } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

export interface ChoiceNames {
  readonly nameOf: (choice: Choice) => string;
  /** The first few names, and how many more there are. */
  readonly summaryOf: (choices: readonly Choice[]) => string;
}

const SUMMARY_NAMES = 4;

export function useChoiceNames(): ChoiceNames {
  const { t } = useTranslation('filter');
  const wording = useWording();
  const { wardById } = useCity();

  const nameOf = (choice: Choice): string => {
    switch (choice.group) {
      case 'categories':
        return wording.category(choice.id);
      case 'subtypes':
        return wording.kind(choice.id);
      case 'services':
        return wording.service(choice.id);
      case 'wardIds':
        return wording.ward(wardById.get(choice.id));
      case 'operators':
        return t(`choice.${choice.id}`);
      case 'query':
        return t('choice.query', { query: choice.id });
      default:
        return t(`choice.${choice.group}`);
    }
  };
  const summaryOf = (choices: readonly Choice[]): string => {
    const names = choices.slice(0, SUMMARY_NAMES).map(nameOf).join(', ');
    const more = choices.length - SUMMARY_NAMES;
    return more > 0 ? t('choice.andMore', { names, more }) : names;
  };
  return { nameOf, summaryOf };
}
