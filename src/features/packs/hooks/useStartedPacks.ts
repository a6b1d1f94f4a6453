import { useState } from 'react';
import type { LanguagePack } from '../languagePacks';
import { useLanguagePacks } from './usePacks';

/** The packs that were not absent at some time since mounting, so a cancelled one keeps its row. */
export function useStartedPacks(): LanguagePack[] {
  const [codes, setCodes] = useState<string[]>([]);
  const packs = useLanguagePacks().filter(
    pack => pack.state !== 'absent' || codes.includes(pack.code),
  );
  if (packs.length > codes.length) setCodes(packs.map(pack => pack.code));
  return packs;
}
