import { useId } from 'react';
import { Stack, type StackProps } from '../base/Layout';
import { FieldError } from './Field';

interface ChoiceGroupProps extends StackProps {
  label: string;
  error: string | undefined;
}

/** The controls that together set one form value, below their error. A radio group by default. */
export function ChoiceGroup({ label, error, ...stackProps }: ChoiceGroupProps) {
  const errorId = useId();
  return (
    <Stack gap="sm">
      <FieldError id={errorId} message={error} />
      <Stack role="radiogroup" gap="none" aria-label={label} aria-describedby={errorId} {...stackProps} />
    </Stack>
  );
}
