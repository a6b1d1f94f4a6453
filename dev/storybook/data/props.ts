import type { LanguageCode } from '../../../src/database/models';

export const doNothing = () => undefined;
export const LOADING = { data: undefined };
export const FAILED = { data: undefined, isError: true };
export const DARK = { parameters: { isDark: true } };
export const VOICE_MISSING = { parameters: { isVoiceMissing: true } };
export const phraseActions = { onOpen: doNothing, onShow: doNothing };
export const packActions = { onDownload: doNothing, onCancel: doNothing };

export function createLanguageSelector(currentCode: LanguageCode | null) {
  const installedCodes: LanguageCode[] = currentCode ? ['fr', 'pt', 'el', 'ja'] : [];
  return { currentCode, installedCodes, onSelect: doNothing, onAddLanguage: doNothing };
}
