import type { LoadState } from '../../../components/ui/Loadable';
import { findPhraseDetail } from '../../../database/phraseRepository';
import type { LineReference } from '../../../domain/models';
import { contentKeys } from '../../../runtime/queryKeys';
import { useContentQuery } from '../../../runtime/useContentQuery';
import { useContentCountryCode } from '../../../runtime/useCountryCode';
import { useInstalledPack } from '../../../runtime/useInstalledPacks';
import { useLineContext } from '../../../runtime/useLineContext';
import { createLineDetail, type LineDetail } from '../lineDetail';

/** The data is null when no installed pack has the line. */
export function useLineDetail(reference: LineReference): LoadState<LineDetail | null> {
  const { phraseId, answerPath } = reference;
  const phraseQuery = useContentQuery(contentKeys.phrase(phraseId), database =>
    findPhraseDetail(database, phraseId),
  );
  const { data } = phraseQuery;
  const languageCode = data?.phrase.languageCode ?? null;
  const context = useLineContext(languageCode, Boolean(data?.phrase.slots ?? answerPath));
  const pack = useInstalledPack(languageCode);
  const countryCode = useContentCountryCode(languageCode);
  const { isError, refetch } = context.isError ? context : phraseQuery;
  return {
    data:
      data &&
      context.data &&
      pack &&
      createLineDetail(data, reference, { ...context.data, pack, countryCode }),
    isError,
    refetch,
  };
}
