import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/use-settings';
import { useWording } from '@/hooks/use-wording';

import { Segmented } from './segmented';

// Never translated: each must be readable by someone who cannot read the other.
const LABEL = 'Language / भाषा';
const SEGMENTS = [
  { value: 'en', label: 'English' },
  { value: 'ne', label: 'नेपाली' },
] as const;

export function LanguageSwitch(): ReactElement {
  const [, setLanguage] = useSetting('language');
  return (
    <Segmented
      label={LABEL}
      onChange={setLanguage}
      segments={SEGMENTS}
      value={useWording().language}
    />
  );
}
