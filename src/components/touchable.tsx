import type { KeyboardEvent, ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly ref?: Ref<View>;
  readonly style?: StyleProp<ViewStyle>;
  readonly onPress: () => void;
}

/** The base of every control: it has a role, shows that it is pressed, and answers the keyboard. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  // react-native-web presses only buttons with the space bar. Checkboxes, radios and tabs need it too.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...(Platform.OS === 'web' && role !== 'button' && role !== 'link' && { onKeyDown })}
      disabled={disabled}
      onPress={() => onPress()}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
