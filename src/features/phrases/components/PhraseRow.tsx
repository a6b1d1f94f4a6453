import Ear from 'lucide-react-native/icons/ear';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { Badge } from '../../../components/ui/Badge';
import { getFavouriteKey } from '../../../domain/favourites';
import type { CardReference, LanguageCode, Phrase, SlotValues } from '../../../domain/models';
import { useResolvedLine } from '../../../runtime/useLineContext';
import { CountryBadge } from './CountryBadge';
import { LineRow, type LineRowProps } from './LineRow';

export interface PhraseActions {
  onOpen: (phraseId: string, slotValues?: SlotValues) => void;
  onOpenCard: (card: CardReference) => void;
  onOpenMenu: (languageCode: LanguageCode) => void;
}

interface PhraseRowProps extends Pick<
  LineRowProps,
  'mark' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  phrase: Phrase;
  slotValues?: SlotValues;
  /** Drawn after the English. */
  badge?: ReactNode;
  actions: PhraseActions;
}

export const PhraseRow = memo(function PhraseRow({
  phrase,
  slotValues = {},
  badge,
  actions,
  ...rowProps
}: PhraseRowProps) {
  const { id, languageCode, countryCodes } = phrase;
  const chosenLine = useResolvedLine(phrase, languageCode, slotValues);
  if (chosenLine === undefined) return null;

  const line = chosenLine ?? phrase;
  const isHeard = phrase.speakerRole === 'staff';
  return (
    <LineRow
      line={{ ...line, id: getFavouriteKey({ phrase, slotValues }), phraseId: id, languageCode }}
      meaning={line.english}
      isHeard={isHeard}
      onPress={() => actions.onOpen(id, slotValues)}
      header={
        <>
          {isHeard && <Badge text="They say" tone="success" icon={Ear} />}
          {!chosenLine && (
            <Badge text="Choose your details again" tone="warning" icon={TriangleAlert} />
          )}
          {countryCodes && <CountryBadge countryCodes={countryCodes} />}
          {badge}
        </>
      }
      {...rowProps}
    />
  );
});
