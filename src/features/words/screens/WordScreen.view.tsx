import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { BackHeader } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import type { SearchableLine } from '../../../database/searchableLineRepository';
import type { Word } from '../../../domain/models';
import type { Person } from '../../../domain/people';
import { MissingContent } from '../../phrases/components/MissingContent';
import { type PhraseActions, PhraseRow } from '../../phrases/components/PhraseRow';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { WordCard } from '../components/WordCard';
import type { WordPhrase } from '../wordPhrases';

interface WordViewProps {
  /** The data is null when the pack no longer has the word. */
  detail: LoadState<{ word: Word; phrases: WordPhrase<SearchableLine>[] } | null>;
  people: Person[];
  actions: PhraseActions;
  onBack: () => void;
}

export function WordView({ detail, people, actions, onBack }: WordViewProps) {
  return (
    <Screen header={<BackHeader title="Word" onBack={onBack} />}>
      <Loadable state={detail}>
        {data =>
          data ? (
            <ScreenScroll>
              <Stack gap="m">
                <MissingVoiceNotice code={data.word.languageCode} />
                <WordCard word={data.word} people={people} onOpenCard={actions.onOpenCard} />
              </Stack>
              {data.phrases.length > 0 && (
                <View>
                  <SectionHeader title="You can say" />
                  <RowGroup>
                    {data.phrases.map(({ phrase, slotValues }) => (
                      <PhraseRow
                        key={phrase.id}
                        phrase={phrase}
                        slotValues={slotValues}
                        badge={<Badge text={phrase.ownerTitle} tone="neutral" />}
                        actions={actions}
                      />
                    ))}
                  </RowGroup>
                </View>
              )}
            </ScreenScroll>
          ) : (
            <MissingContent onBack={onBack} />
          )
        }
      </Loadable>
    </Screen>
  );
}
