import type { ContentProblem } from '../content-error.js';
import { listPlaceholders } from '../placeholders.js';
import type { SourceFillInLine } from '../schemas/line.schema.js';
import type { ListFile } from '../schemas/list.schema.js';
import { listLines } from '../source/list-lines.js';
import { listSlotItems } from '../source/list-slot-items.js';
import { listWords } from '../source/list-words.js';
import type { LanguageSource } from '../source/load-source.js';
import { createProblems } from './create-problems.js';

// Japanese writes no spaces, so only a Latin or Greek letter beside a slot would join two words.
const JOINED_PLACEHOLDER =
  /[\p{Script=Latin}\p{Script=Greek}’-]\{|\}[\p{Script=Latin}\p{Script=Greek}’-]/u;

const QUARTER_HOURS = Array.from(
  { length: 96 },
  (_item, index) =>
    `${String(Math.floor(index / 4)).padStart(2, '0')}:${String((index % 4) * 15).padStart(2, '0')}`,
);

function listPlaceholderErrors(line: SourceFillInLine, expectedNames: string[]): string[] {
  const texts = [line, line.feminineForm].flatMap(form =>
    form ? [form.target, form.pronunciation, form.audioText] : [],
  );
  const expected = expectedNames.toSorted().join(' ');
  return [
    ...[...texts, line.english].flatMap(text =>
      text !== undefined && listPlaceholders(text).sort().join(' ') !== expected
        ? [`"${text}" must name each slot once: ${expected || 'none'}`]
        : [],
    ),
    ...(JOINED_PLACEHOLDER.test(line.target)
      ? ['A slot must be whole words; move the elision or suffix into the items']
      : []),
  ];
}

function listValueErrors(list: ListFile, values: string[]): (string | false)[] {
  return [
    !values.includes(list.default) && `default "${list.default}" is not an item`,
    new Set(values).size < values.length && 'Two words of wordCategories have the same key',
    list.picker === 'stepper' &&
      !values.every(value => /^\d+$/.test(value)) &&
      'The keys of a stepper must be integers',
    list.picker === 'clock' &&
      values.join() !== QUARTER_HOURS.join() &&
      'The keys of a clock must be every quarter of an hour from 00:00 to 23:45, in order',
    list.picker !== 'choice' && list.typed !== undefined && 'typed needs picker choice',
  ];
}

export function checkFillIns(source: LanguageSource): ContentProblem[] {
  const words = listWords(source);
  const valuesByList = new Map(
    source.lists.map(({ key, data }) => [key, listSlotItems(data, words).map(item => item.value)]),
  );

  const listProblems = source.lists.flatMap(({ file, key, data }) =>
    createProblems(file, '', listValueErrors(data, valuesByList.get(key) ?? [])),
  );
  const typedLines = new Set(source.lists.map(({ data }) => data.typed));
  const lineProblems = listLines(source).flatMap(({ file, key, line }) => {
    const slots = line.slots ?? {};
    const slotErrors = Object.values(slots).flatMap(({ listKey, defaultValue }) => {
      const values = valuesByList.get(listKey);
      if (!values) return [`lists/${listKey}.yaml does not exist`];
      const isListed = defaultValue === undefined || values.includes(defaultValue);
      return isListed ? [] : [`"${defaultValue}" is not an item of ${listKey}`];
    });
    const slotNames = typedLines.has(line) ? ['text'] : Object.keys(slots);
    return createProblems(file, key, [...slotErrors, ...listPlaceholderErrors(line, slotNames)]);
  });
  return [...listProblems, ...lineProblems];
}
