import type { LanguageCode } from '../../../src/domain/models';

export const noop = () => undefined;
export const LOADING = { data: undefined };
export const FAILED = { data: undefined, isError: true };
export const DARK = { parameters: { isDark: true } };
export const VOICE_MISSING = { parameters: { isVoiceMissing: true } };
export const phraseActions = { onOpen: noop, onOpenCard: noop, onOpenMenu: noop };
export const packActions = { onDownload: noop, onCancel: noop };

export function createLanguageSelector(currentCode: LanguageCode | null) {
  const installedCodes: LanguageCode[] = currentCode ? ['fr', 'pt', 'el', 'ja'] : [];
  return { currentCode, installedCodes, onSelect: noop, onAddLanguage: noop };
}
