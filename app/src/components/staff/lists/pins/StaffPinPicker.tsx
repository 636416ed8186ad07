import type { Coordinates } from '@fingerpost/domain/records/common';
import { coordinatesTextSchema } from '@fingerpost/domain/schemas/coordinates';
import { validateInput } from '@fingerpost/domain/schemas/validate';
import { type ComponentProps, useState } from 'react';
import { Button } from '@/components/base/Button';
import { Dialog } from '@/components/base/Dialog';
import { Stack } from '@/components/base/Layout';
import { TextField } from '@/components/form/TextField';
import { PinPicker } from '@/components/map/PinPicker';

interface CoordinatesDialogProps {
  value: Coordinates | null;
  onChange(value: Coordinates): void;
  onClose(): void;
}

function CoordinatesDialog({ value, onChange, onClose }: CoordinatesDialogProps) {
  const [text, setText] = useState(value ? `${value.lat.toFixed(6)}, ${value.lng.toFixed(6)}` : '');
  const [error, setError] = useState<string>();

  function submitText(): void {
    const result = validateInput(coordinatesTextSchema, text);
    if (!result.isValid) return setError(Object.values(result.errors)[0]);
    onChange(result.value);
    onClose();
  }

  return (
    <Dialog
      title="Enter coordinates"
      onClose={onClose}
      actions={<Button label="Move the pin" onPress={submitText} style={{ flexGrow: 1 }} />}
    >
      <TextField
        label="Latitude, longitude"
        hint="Paste them from the council’s mapping system or an online map."
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={error}
        keyboardType="numbers-and-punctuation"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}

/** The residents' pin picker, plus typed coordinates. */
export function StaffPinPicker(props: ComponentProps<typeof PinPicker>) {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <Stack gap="xs">
      <PinPicker {...props} />
      <Button
        label="Enter coordinates"
        icon="keyboard-outline"
        variant="quiet"
        size="small"
        onPress={() => setIsTyping(true)}
      />
      {isTyping && (
        <CoordinatesDialog value={props.value} onChange={props.onChange} onClose={() => setIsTyping(false)} />
      )}
    </Stack>
  );
}
