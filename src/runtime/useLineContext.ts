import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listSlotLists } from '../database/phraseRepository';
import type { Answer, LanguageCode, SlotValues } from '../domain/models';
import { type LineContext, type ResolvedLine, resolveLine } from '../domain/resolveLine';
import { contentKeys } from './queryKeys';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSettings';

/** Without `needsLists`, it reads none and never waits. */
export function useLineContext(languageCode: LanguageCode | null, needsLists = true) {
  const { database } = useRuntime();
  const speakerGender = useSetting('speakerGender');
  const { data, isError, refetch } = useQuery({
    queryKey: contentKeys.slotLists(languageCode),
    queryFn: () => (languageCode ? listSlotLists(database, languageCode) : []),
    enabled: needsLists,
    subscribed: needsLists,
  });
  const context = useMemo((): LineContext | undefined => {
    const slotLists = needsLists ? data : [];
    return languageCode && slotLists ? { languageCode, speakerGender, slotLists } : undefined;
  }, [languageCode, speakerGender, needsLists, data]);
  return { data: context, isError: needsLists && isError, refetch };
}

/**
 * Undefined while the lists for `slotValues` load, and null when they fail to or lack a value.
 * Without values it never waits: the pack's own sentence has the defaults.
 */
export function useResolvedLine(
  line: Answer,
  languageCode: LanguageCode,
  slotValues: SlotValues = {},
): ResolvedLine | null | undefined {
  const speakerGender = useSetting('speakerGender');
  const context = useLineContext(languageCode, line.slots !== undefined);
  if (context.data) return resolveLine(line, slotValues, context.data);
  if (Object.keys(slotValues).length > 0) return context.isError ? null : undefined;

  const defaultLine = { ...line, slots: undefined, template: undefined };
  return resolveLine(defaultLine, {}, { languageCode, speakerGender, slotLists: [] });
}
