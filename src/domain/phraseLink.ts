export const URL_SCHEME = 'earshot';

const PHRASE_LINK_PATTERN = new RegExp(`^${URL_SCHEME}://phrase/([^/?#]+)/?(?:[?#].*)?$`);

export function createPhraseLink(phraseId: string): string {
  return `${URL_SCHEME}://phrase/${encodeURIComponent(phraseId)}`;
}

/** Returns the phrase id, or null when `url` is not a well-formed phrase link. */
export function parsePhraseLink(url: string): string | null {
  const encodedId = PHRASE_LINK_PATTERN.exec(url)?.[1];
  try {
    return encodedId ? decodeURIComponent(encodedId) : null;
  } catch {
    return null;
  }
}
