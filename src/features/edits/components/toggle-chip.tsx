import addIcon from '@iconify-icons/material-symbols/add';
import checkIcon from '@iconify-icons/material-symbols/check';
import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';

interface ToggleChipProps {
  readonly label: string;
  readonly selected: boolean;
  readonly onPress: () => void;
}

export function ToggleChip(props: ToggleChipProps): ReactElement {
  return <Chip icon={props.selected ? checkIcon : addIcon} role="checkbox" {...props} />;
}
