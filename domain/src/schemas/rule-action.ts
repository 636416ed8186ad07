import * as v from 'valibot';
import type { Refusal } from '../rules/refusal';

/** Runs a rule about several fields once each is valid, and reports its refusal on the field that it names. */
export function createRuleAction<Input extends Record<string, unknown>>(
  checkRule: (input: Input) => Refusal | null | undefined,
) {
  return v.rawCheck<Input>(({ dataset, addIssue }) => {
    if (dataset.issues) return;
    const input = dataset.value;
    const { field: key, message } = checkRule(input) ?? {};
    if (key)
      addIssue({ message, path: [{ type: 'object', origin: 'value', input, key, value: input[key] }] });
  });
}
