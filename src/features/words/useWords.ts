import { listWords } from '../../database/wordRepository';
import { holdsInCountry } from '../../domain/countries';
import type { LanguageCode } from '../../domain/models';
import { contentKeys } from '../../runtime/queryKeys';
import { useContentQuery } from '../../runtime/useContentQuery';
import { useContentCountryCode } from '../../runtime/useCountryCode';
import { WORD_TOPICS } from './topics';

/** The language's words that hold in the traveller's country. */
export function useWords(code: LanguageCode) {
  const countryCode = useContentCountryCode(code);
  const { data, isError, refetch } = useContentQuery(contentKeys.words(code), database =>
    listWords(database, code, WORD_TOPICS),
  );
  return { data: data?.filter(word => holdsInCountry(word, countryCode)), isError, refetch };
}
