import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  readonly title: string;
  readonly body: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  /** Confirming loses something. */
  readonly destructive?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onCancel} title={title}>
      <Text color="muted">{body}</Text>
      <ButtonRow>
        <Button grow label={cancelLabel ?? t('cancel')} onPress={onCancel} />
        <Button
          grow
          label={confirmLabel}
          onPress={onConfirm}
          variant={destructive ? 'danger' : 'primary'}
        />
      </ButtonRow>
    </Sheet>
  );
}
