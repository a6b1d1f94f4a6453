import { SAFETY_LIMIT, UNSUITABLE_CAUTION } from '../../domain/foodCautions';
import type { ToneName } from '../../theme/tokens';
import { formatList } from '../../utils/format';
import type { Card, CardText } from './buildCard';

function listTexts({ title, sections, closingTexts }: Card) {
  const texts = [
    title,
    ...sections.flatMap(section => [
      section.title,
      section.statement,
      ...section.items.flatMap(item => [{ ...item, isItem: true }, item.detail]),
    ]),
    ...closingTexts,
  ];
  return texts.filter((text): text is CardText & { isItem?: boolean } => text !== undefined);
}

export function getCardAudioText(card: Card): string {
  const sentences = listTexts(card).map(({ audioText }) =>
    /[.?!:;。？！：]$/.test(audioText) ? audioText : `${audioText}.`,
  );
  return [...sentences, card.address].filter(Boolean).join('\n');
}

/** The whole card in the pack's language, then in English. */
export function getCardShareText(card: Card): string {
  const formatCard = (getText: (text: CardText) => string) =>
    [...listTexts(card).map(text => (text.isItem ? '• ' : '') + getText(text)), card.address]
      .filter(Boolean)
      .join('\n');
  const versions = [
    formatCard(text => text.target ?? text.english),
    formatCard(text => text.english),
  ];
  return [...new Set(versions)].join('\n\n');
}

/** Only the reassuring reply to a card that staff could read in full is shown as reassuring. */
export function getVerdict(card: Card, suitability?: string): { tone: ToneName; caution?: string } {
  if (card.kind !== 'food') return { tone: 'neutral' };
  if (suitability === 'unsuitable') return { tone: 'danger', caution: UNSUITABLE_CAUTION };
  if (suitability !== 'suitable') {
    return { tone: 'warning', caution: 'Not known. Don’t eat it until they’re sure.' };
  }
  const labels = card.untranslatedEntries.map(entry => entry.label);
  return labels.length > 0
    ? { tone: 'warning', caution: `Not confirmed: ${formatList(labels)} appeared only in English.` }
    : { tone: 'success', caution: `That’s their answer for this whole card. ${SAFETY_LIMIT}` };
}
