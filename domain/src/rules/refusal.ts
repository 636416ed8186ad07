/** Why a rule forbids a write. Each `check…` function returns one, or null when the write is allowed. */
export interface Refusal {
  /** `invalid` (422) is a fault in the input. The default, `conflict` (409), depends on the stored records. */
  kind?: 'invalid' | 'conflict';
  code: string;
  message: string;
  field?: string;
}

export function createFieldRefusal(field: string, message: string): Refusal {
  return { kind: 'invalid', code: 'invalid_input', message, field };
}
