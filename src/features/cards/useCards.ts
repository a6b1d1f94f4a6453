import type { LoadState } from '../../components/ui/Loadable';
import { findCardParts } from '../../database/packRepository';
import { listWords } from '../../database/wordRepository';
import type { CardReference, LanguageCode } from '../../domain/models';
import { contentKeys } from '../../runtime/queryKeys';
import { useContentQuery } from '../../runtime/useContentQuery';
import { useSetting } from '../../runtime/useSettings';
import { buildAddressCard, buildPersonalCard, type Card } from './buildCard';
import { type CardSummary, listCardSummaries } from './cardKinds';

export function useCardContent(code: LanguageCode | null) {
  return useContentQuery(contentKeys.cardContent(code), async database => ({
    parts: code && (await findCardParts(database, code)),
    vocabulary: code ? await listWords(database, code, ['vocabulary']) : [],
  }));
}

export function useCardSummaries(): CardSummary[] {
  return listCardSummaries(useSetting('people'), useSetting('stayAddress'));
}

/** The data is null when the person was removed. */
export function useCard({ kind, personId, languageCode }: CardReference): LoadState<Card | null> {
  const person = useSetting('people').find(({ id }) => id === personId);
  const address = useSetting('stayAddress');
  const speakerGender = useSetting('speakerGender');
  const { data, isError, refetch } = useCardContent(languageCode);
  if (!data) return { data, isError, refetch };

  const context = { ...data, languageCode, speakerGender, slotLists: [] };
  if (kind === 'address') return { data: buildAddressCard(address, context) };
  return { data: person ? buildPersonalCard(kind, person, context) : null };
}
