import { listLanguageCodes } from '../content/source/load-source.js';
import { type LanguageCode, languageCodeSchema } from '../domain/pack.schema.js';

export function parseLanguageCode(value: string | undefined): LanguageCode {
  const result = languageCodeSchema.safeParse(value);
  if (!result.success) {
    const expected = languageCodeSchema.options.join(', ');
    throw new Error(`Unknown language code "${value ?? ''}"; expected one of ${expected}.`);
  }
  return result.data;
}

/** An empty `values` selects every language in the content directory. */
export function parseLanguageCodes(values: string[]): LanguageCode[] {
  return values.length > 0 ? values.map(parseLanguageCode) : listLanguageCodes();
}
