// A bracketed remark such as "(24 hours)", or the optional trunk prefix in "+61 (0)2".
const UNDIALED_BRACKETS = /\([^()]*[^\d\s()+-][^()]*\)|(?!^)\(0\)/g;
const PHONE_NUMBER = /\+?\d(?:(?:\s*|[.–-])\d){2,}/;

/** Returns the digits of the first number in `phoneText`, which may also hold an extension or a second number. */
export function extractDialString(phoneText: string): string {
  const text = phoneText.replace(UNDIALED_BRACKETS, '').replace(/[()]/g, '');
  return (PHONE_NUMBER.exec(text)?.[0] ?? text).replace(/[^\d+]/g, '');
}
