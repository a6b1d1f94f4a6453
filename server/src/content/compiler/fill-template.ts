import type { Line, SpokenLine } from '../../domain/pack-line.schema.js';
import { PLACEHOLDER_PATTERN } from '../placeholders.js';

const SENTENCE_START = /(^|[.?!]\s)[¿¡“]*$/;

/** Turkish keeps the dot of its i, and Dutch writes IJ and Eén. */
export function capitalize(text: string, languageCode: string): string {
  if (languageCode === 'tr' && text.startsWith('i')) return `İ${text.slice(1)}`;
  if (languageCode === 'nl' && text.startsWith('ij')) return `IJ${text.slice(2)}`;
  if (languageCode === 'nl' && text.startsWith('één')) return `Eén${text.slice(3)}`;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Puts an item in each slot of `template`. The app does the same with the traveller's choice. */
export function fillTemplate(
  template: Line,
  getItem: (slotName: string) => Line,
  languageCode: string,
): Line {
  const fillSentence = (text: string, getText: (slotName: string) => string, code: string) =>
    text.replace(PLACEHOLDER_PATTERN, (_match, name: string, offset: number) =>
      SENTENCE_START.test(text.slice(0, offset)) ? capitalize(getText(name), code) : getText(name),
    );
  const fillForm = (form: SpokenLine, getForm: (slotName: string) => SpokenLine): SpokenLine => ({
    target: fillSentence(form.target, name => getForm(name).target, languageCode),
    pronunciation: form.pronunciation.replace(
      PLACEHOLDER_PATTERN,
      (_match, name: string) => getForm(name).pronunciation,
    ),
    audioText: fillSentence(form.audioText, name => getForm(name).audioText, languageCode),
  });

  const masculineForm = fillForm(template, getItem);
  const feminineForm = fillForm(
    template.feminineForm ?? template,
    name => getItem(name).feminineForm ?? getItem(name),
  );
  return {
    ...masculineForm,
    english: fillSentence(template.english, name => getItem(name).english, 'en'),
    feminineForm: feminineForm.target === masculineForm.target ? undefined : feminineForm,
  };
}
