import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Divider } from './divider';

interface GroupProps {
  /** For free content: padding all round, and no lines between the children. */
  readonly padded?: boolean;
  readonly children: ReactNode;
}

/** A bordered surface whose rows are divided by lines. */
export function Group({ padded, children }: GroupProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.group,
        padded && styles.padded,
        { backgroundColor: theme.surface, borderColor: theme.border },
      ]}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && !padded && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.group, borderWidth: 1, paddingHorizontal: SPACE.md },
  padded: { gap: SPACE.sm, paddingVertical: SPACE.md },
});
