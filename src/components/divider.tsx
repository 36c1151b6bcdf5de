import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

export const Divider = memo(function Divider(): ReactElement {
  return <View style={{ backgroundColor: useTheme().border, height: 1 }} />;
});
