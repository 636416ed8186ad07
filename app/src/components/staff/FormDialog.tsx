import { type ReactNode, useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { Dialog } from '@/components/base/Dialog';
import { Row } from '@/components/base/Layout';
import { SubmitButton } from '@/components/form/SubmitButton';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  control: Control<Values, unknown, Output>;
  submitLabel: string;
  isDestructive?: boolean;
  /** When true, closing asks first. */
  hasTypedText?: boolean;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues, Output>({
  control,
  submitLabel,
  isDestructive,
  hasTypedText,
  onSubmit,
  onClose,
  ...dialogProps
}: FormDialogProps<Values, Output>) {
  // The question is inside this dialog, since iOS cannot present a second one over it.
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const actions = isConfirmingDiscard ? (
    <Callout role="alert" tone="warning" title="Discard what you typed?" style={styles.fullWidth}>
      <Row wrap>
        <Button
          label="Keep editing"
          variant="secondary"
          size="small"
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <Button label="Discard" variant="danger" size="small" onPress={onClose} />
      </Row>
    </Callout>
  ) : (
    <SubmitButton
      control={control}
      label={submitLabel}
      variant={isDestructive ? 'danger' : 'primary'}
      onPress={onSubmit}
      style={styles.fullWidth}
    />
  );

  return (
    <Dialog
      {...dialogProps}
      actions={actions}
      onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
    />
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
