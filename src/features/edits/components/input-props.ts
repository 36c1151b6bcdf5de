import type { Ref } from 'react';
import type { TextInput } from 'react-native';

/** What the form hands to each of its inputs. */
export interface InputProps<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly error?: string;
  /** For the box that takes the focus when Save finds an error here. */
  readonly inputRef: Ref<TextInput>;
}
