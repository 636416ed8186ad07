/** Markup that `html` produced, which it embeds without escaping again. */
export class Markup {
  constructor(readonly source: string) {}
}

type Interpolation = Markup | string | number | false | null | undefined | readonly Interpolation[];

function renderInterpolation(value: Interpolation): string {
  if (value instanceof Markup) return value.source;
  if (value === null || value === undefined || value === false) return '';
  if (typeof value === 'object') return value.map(renderInterpolation).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Template tag that escapes every interpolated value. All HTML outside React is built with it. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return new Markup(String.raw({ raw: literals }, ...values.map(renderInterpolation)));
}
