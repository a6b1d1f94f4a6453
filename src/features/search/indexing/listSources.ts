import type { SearchableLine } from '../../../database/searchableLineRepository';
import type { SlotItem, SlotList, Word } from '../../../domain/models';
import { dedupeBy, groupBy } from '../../../utils/collections';
import { listContentTerms, splitEnglishWords } from '../text/englishTerms';
import { removeSeparators } from '../text/soundKeys';
import type { ItemNames, SearchContent, Source } from './entries';
import { isHealthSlot, listConditionTerms } from './healthDetails';

const SPEECH_VERB = /^(ask|say|state|report|confirm|present|shout|praise|remark|wish)_/;

const isNumeric = (list: SlotList) => list.picker === 'stepper' || list.picker === 'clock';

function createLineSource(
  { keywords, section, ...line }: SearchableLine,
  lists: SlotList[],
  words: Word[],
): Source {
  const numericSlots = (line.slots ?? []).flatMap(({ name, listId, defaultValue }) => {
    const list = lists.find(({ id }) => id === listId);
    if (!list || !isNumeric(list)) return [];
    const english = list.items.find(({ value }) => value === defaultValue)?.english ?? '';
    const units = splitEnglishWords(english).filter(word => !/\d/.test(word));
    return { name, values: list.items.map(({ value }) => value), units };
  });
  const healthSlots = line.slots?.filter(({ listId, defaultValue }) => {
    const items = lists.find(({ id }) => id === listId)?.items;
    const wordId = items?.find(({ value }) => value === defaultValue)?.wordId;
    return isHealthSlot(
      words.find(({ id }) => id === wordId),
      line.intent,
    );
  });
  // A fill-in is indexed without its defaults, so that "peanuts" reaches it only as a choice.
  const templateWords = line.template?.english.replace(
    /\{(\w+)\}/g,
    (_, slotName) => numericSlots.find(({ name }) => name === slotName)?.units.join(' ') ?? '',
  );
  const english = templateWords ?? line.english;
  const isMinor = line.isReply || line.isVenueLine;
  return {
    entry: {
      kind: 'line',
      line,
      numericSlots:
        line.slots &&
        numericSlots.map(({ units, ...slot }) => ({ ...slot, unitTerms: listContentTerms(units) })),
      healthSlotNames: healthSlots?.map(({ name }) => name),
      conditionTerms: line.speakerRole === 'traveller' ? listConditionTerms(english) : undefined,
    },
    english,
    intent: line.intent?.replace(SPEECH_VERB, '').replaceAll('_', ' '),
    keywords,
    context: isMinor ? undefined : `${line.ownerTitle} ${section ?? ''}`,
    targets: [line.target, line.feminineForm?.target ?? ''],
    // A venue's lines are half of a pack, and the least likely to be searched for by ear.
    pronunciation: line.isVenueLine && line.languageCode !== 'ja' ? undefined : line.pronunciation,
    isMinor,
  };
}

function createItemNames(names: string[], items: (SlotItem & { listId: string })[]): ItemNames {
  return {
    choices: items.map(({ listId, value, target, pronunciation }) => ({
      listId,
      value,
      target,
      pronunciation,
    })),
    names: [...new Set(names)].map(name => listContentTerms(splitEnglishWords(name))),
  };
}

function listNameKeys(...names: (string | null | undefined)[]): string[] {
  return [...new Set(names)].flatMap(name => (name ? removeSeparators(name) : []));
}

/** Returns one function for each entry, so that the caller can spread the work over time. */
export function listSourceFactories(content: SearchContent): (() => Source)[] {
  const { lines, words, slotLists, venues, cities } = content;
  const items = slotLists
    .filter(list => !isNumeric(list))
    .flatMap(list => list.items.map(item => ({ ...item, listId: list.id })));
  const itemsByWordId = groupBy(items, item => item.wordId);
  const itemsByLabel = groupBy(itemsByWordId.get(undefined) ?? [], item => item.label);
  const distinctLines = dedupeBy(lines, line =>
    line.isReply ? `${line.target} ${line.english} ${line.countryCodes}` : line,
  );
  return [
    ...distinctLines.map(line => () => createLineSource(line, slotLists, words)),
    ...words.map(word => (): Source => {
      const wordItems = itemsByWordId.get(word.id) ?? [];
      const keywords = [...(word.keywords ?? []), ...wordItems.map(({ label }) => label)];
      // English has borrowed the names of dishes.
      if (word.topic === 'menu') keywords.push(word.target);
      return {
        entry: { kind: 'word', word, ...createItemNames([word.english, ...keywords], wordItems) },
        english: word.english,
        keywords,
        context: word.description,
        targets: [word.target],
        pronunciation: word.pronunciation,
      };
    }),
    ...[...itemsByLabel].map(([label, labelItems]) => (): Source => {
      const keywords = labelItems.flatMap(({ target }) => target.match(/[A-ZÀ-Ž].*/) ?? []);
      const entry = { kind: 'item' as const, ...createItemNames([label, ...keywords], labelItems) };
      return { entry, english: label, keywords };
    }),
    ...venues.map(venue => (): Source => ({
      entry: { kind: 'venue', venue, nameKeys: listNameKeys(venue.englishName, venue.name) },
      english: venue.englishName ?? venue.name,
      keywords: [venue.name],
      context: `${venue.kind ?? ''} ${venue.scenario.title} ${venue.cityName}`,
      targets: [venue.name, venue.localName ?? ''],
    })),
    ...cities.map(city => (): Source => ({
      entry: { kind: 'city', city, nameKeys: listNameKeys(city.name, city.localName) },
      english: city.name,
      targets: [city.name, city.localName ?? ''],
    })),
  ];
}
