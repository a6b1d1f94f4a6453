import type { SlotValues } from './models';

export const URL_SCHEME = 'earshot';

const PHRASE_LINK_PATTERN = new RegExp(
  `^${URL_SCHEME}://phrase/([^/?#]+)/?(?:\\?([^#]*))?(?:#.*)?$`,
);

export interface PhraseLink {
  phraseId: string;
  slotValues: SlotValues;
}

/** The query holds the chosen list items. Typed text never goes into a link. */
export function createPhraseLink(phraseId: string, slotValues: SlotValues = {}): string {
  const query = Object.entries(slotValues)
    .flatMap(([name, value]) =>
      typeof value === 'string' ? [`${name}=${encodeURIComponent(value)}`] : [],
    )
    .join('&');
  return `${URL_SCHEME}://phrase/${encodeURIComponent(phraseId)}${query && `?${query}`}`;
}

/** Returns null when `url` is not a well-formed phrase link. */
export function parsePhraseLink(url: string): PhraseLink | null {
  const [, encodedId, query = ''] = PHRASE_LINK_PATTERN.exec(url) ?? [];
  if (!encodedId) return null;
  try {
    const entries = [...query.matchAll(/([a-z_]+)=([^&]*)/g)].map(
      ([, name = '', value = '']) => [name, decodeURIComponent(value)] as const,
    );
    return { phraseId: decodeURIComponent(encodedId), slotValues: Object.fromEntries(entries) };
  } catch {
    return null;
  }
}
