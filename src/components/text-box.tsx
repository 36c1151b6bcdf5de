import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { textStyleFor } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  readonly ref?: Ref<TextInput>;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly invalid?: boolean;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** The bordered input under `Field` and `SearchField`. Its border shows focus. */
export function TextBox({
  invalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const restingEdge = focused ? theme.action : theme.border;
  const edge = invalid ? theme.danger : restingEdge;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: theme.surface, borderColor: edge, outlineColor: edge },
        focused && styles.focused,
        style,
      ]}
    >
      {leading}
      <TextInput
        aria-invalid={invalid}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        placeholderTextColor={theme.muted}
        style={[
          textStyleFor('body', input.value),
          styles.input,
          input.multiline && styles.multiline,
          { color: theme.text },
        ]}
        {...input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingLeft: 14,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  input: {
    flex: 1,
    minHeight: SIZE.touch,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingLeft: 0,
    paddingRight: SPACE.sm,
    paddingVertical: 12,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
