import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listSlotLists } from '../database/phraseRepository';
import type { Answer, LanguageCode, SlotValues } from '../domain/models';
import { type LineContext, type ResolvedLine, resolveLine } from '../domain/resolveLine';
import { contentKeys } from './queryKeys';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSettings';

/** Undefined until the lists have loaded. Without `needsLists`, it reads none and never waits. */
export function useLineContext(
  languageCode: LanguageCode | null,
  needsLists = true,
): LineContext | undefined {
  const { database } = useRuntime();
  const speakerGender = useSetting('speakerGender');
  const { data } = useQuery({
    queryKey: contentKeys.slotLists(languageCode),
    queryFn: () => (languageCode ? listSlotLists(database, languageCode) : []),
    enabled: needsLists,
    subscribed: needsLists,
  });
  return useMemo(() => {
    const slotLists = needsLists ? data : [];
    return languageCode && slotLists ? { languageCode, speakerGender, slotLists } : undefined;
  }, [languageCode, speakerGender, needsLists, data]);
}

/**
 * Undefined while the lists for `slotValues` load, and null when the pack lacks one of the values.
 * Without values it never waits: the pack's own sentence has the defaults.
 */
export function useResolvedLine(
  line: Answer,
  languageCode: LanguageCode,
  slotValues: SlotValues = {},
): ResolvedLine | null | undefined {
  const speakerGender = useSetting('speakerGender');
  const context = useLineContext(languageCode, line.slots !== undefined);
  if (context) return resolveLine(line, slotValues, context);
  if (Object.keys(slotValues).length > 0) return undefined;

  const defaultLine = { ...line, slots: undefined, template: undefined };
  return resolveLine(defaultLine, {}, { languageCode, speakerGender, slotLists: [] });
}
