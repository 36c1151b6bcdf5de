import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Text } from './text';
import { TextBox, type TextBoxProps } from './text-box';

interface FieldProps extends Omit<TextBoxProps, 'invalid'> {
  readonly label: string;
  /** For a field under a section title that already names it. The label is still spoken. */
  readonly hideLabel?: boolean;
  readonly hint?: string;
  readonly error?: string | null;
}

export function Field({ label, hideLabel, hint, error, ...box }: FieldProps): ReactElement {
  const messageId = useId();
  const message = error || hint;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="caption">
          {label}
        </Text>
      )}
      <TextBox
        accessibilityHint={message}
        aria-describedby={message ? messageId : undefined}
        aria-label={label}
        invalid={Boolean(error)}
        {...box}
      />
      {error ? (
        <Text color="danger" id={messageId} live role="alert" variant="label">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text color="muted" id={messageId} variant="small">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
});
