import { useStore } from 'zustand';
import type { LanguageCode } from '../domain/models';
import { useInstalledPack } from './useInstalledPacks';
import { useRuntime } from './useRuntime';

/** The country of the latest position, or null before the first. */
export function useCountryCode(): string | null {
  return useStore(useRuntime().countryStore, state => state.countryCode);
}

/** The traveller's country if the language's pack covers it, else null. Regional lines follow it. */
export function useContentCountryCode(
  languageCode: LanguageCode | null | undefined,
): string | null {
  const countryCode = useCountryCode();
  const numbers = useInstalledPack(languageCode)?.emergencyNumbers ?? [];
  return numbers.flatMap(number => number.countryCodes).find(code => code === countryCode) ?? null;
}
