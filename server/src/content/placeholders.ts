export const PLACEHOLDER_PATTERN = /\{([a-z_]+)\}/g;

export function listPlaceholders(text: string): string[] {
  return [...text.matchAll(PLACEHOLDER_PATTERN)].map(([, name = '']) => name);
}

export function removePlaceholders(text: string): string {
  return text.replace(PLACEHOLDER_PATTERN, ' ');
}
