import * as v from 'valibot';

/** Returns null when `text` is absent, is not JSON, or does not match `schema`. */
export function parseStoredJson<Output>(
  text: string | null | undefined,
  schema: v.GenericSchema<unknown, Output>,
): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}
