/** Declares the type of a screen's URL parameters. It has no value at run time. */
export function declareParams<Params extends object | undefined>(): { type?: [Params] } {
  return {};
}

export const ID_PARAMS = declareParams<{ id: string }>();
