const BRACKETED_REMARK = /\([^()]*[^\d\s()+-][^()]*\)/g;
const ALL_HOURS_REMARK = /\b24\s*(h|\/\s*7)/gi;
/** As in "+61 (0)2". */
const OPTIONAL_TRUNK_PREFIX = /(?!^)\(0\)/;
const PHONE_NUMBER = /\+?\d([\s().–-]*\d){2,}/;

/** Returns the digits of the first number in `phoneText`, which may also hold an extension or a second number. */
export function extractDialString(phoneText: string): string {
  const text = phoneText
    .replace(BRACKETED_REMARK, ';')
    .replace(ALL_HOURS_REMARK, ';')
    .replace(OPTIONAL_TRUNK_PREFIX, '');
  return (PHONE_NUMBER.exec(text)?.[0] ?? text).replace(/[^\d+]/g, '');
}
