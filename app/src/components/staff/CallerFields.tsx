import type { Caller } from '@fingerpost/domain/schemas/caller';
import type { Control, Path } from 'react-hook-form';
import { Card, Divider } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { FormTextField } from '@/components/form/FormTextField';

export const EMPTY_CALLER = { email: '', name: '', phone: '' };

/** The card that edits a form's `caller`. Autofill is off, since it would offer the officer's own details. */
export function CallerFields<Values extends { caller: Partial<Caller> }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const getFieldProps = (name: keyof Caller) =>
    ({ control, name: `caller.${name}` as Path<Values>, autoComplete: 'off' }) as const;
  return (
    <Card title="Who is calling?">
      <FormTextField
        {...getFieldProps('email')}
        label="Caller’s email address"
        inputMode="email"
        hint="With an email address it is theirs, as if they had sent it themselves."
      />
      <Divider />
      <Text variant="caption">No email? Take a name and number, and updates go on the To phone list.</Text>
      <FormTextField {...getFieldProps('name')} label="Caller’s name" autoCapitalize="words" />
      <FormTextField {...getFieldProps('phone')} label="Caller’s phone number" inputMode="tel" />
    </Card>
  );
}
