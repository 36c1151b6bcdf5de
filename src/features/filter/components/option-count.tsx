import type { ReactElement } from 'react';

import { Text } from '@/components/text';
import { useWording } from '@/hooks/use-wording';

interface OptionCountProps {
  readonly count: number;
}

export function OptionCount({ count }: OptionCountProps): ReactElement {
  const wording = useWording();
  return (
    <Text color={count > 0 ? 'text' : 'muted'} variant="figure">
      {wording.number(count)}
    </Text>
  );
}
