import anyAscii from 'any-ascii';

/**
 * - `identical`: the same words, apart from articles, accents, case, spacing and script.
 * - `equivalent`: one name only adds initials or the kind of place ("Botín", "Casa Botín").
 * - `partial`: the distinctive words of one name all occur in the other.
 */
export type NameMatch = 'identical' | 'equivalent' | 'partial';

export interface ParsedName {
  words: string[];
  distinctiveWords: string[];
}

/** Folds to ASCII, and merges spellings such as ü and ue, ō and ou, or ff and f. */
function splitNormalizedWords(text: string): string[] {
  const folded = anyAscii(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/([aou])e/g, '$1')
    .replaceAll('ou', 'o')
    .replace(/([a-z])\1/g, '$1');
  return folded.match(/[a-z0-9]+/g) ?? [];
}

const FUNCTION_WORDS = new Set(
  splitNormalizedWords(`
    the of and s le la les l de du des d au aux a et il lo i gli di del della dei da al e el los las
    els y o os as do dos der die das zum zur am im und het t van en u ve to ta tou tis`),
);

const KIND_WORDS = new Set(
  splitNormalizedWords(`
    cafe cafeteria coffee kavarna kaffeehaus bar pub bistro bistrot brasserie restaurant restaurante
    ristorante restaurace restoran lokantasi trattoria osteria pizzeria taberna taverna tavern bodega
    cerveceria cerveseria cervejaria gasthaus wirtshaus pivnice chez maison casa boulangerie patisserie
    pasticceria pasteleria pastisseria pastelaria confeitaria confiteria konditorei gelateria glacier
    chocolateria hotel museum musee museo museu muzeum muzesi station gare stazione estacion estacio
    estacao bahnhof nadrazi gari airport market marche mercato mercado mercat markt pharmacie farmacia
    apotheke temple shrine`),
);

const MIN_PARTIAL_LETTER_COUNT = 4;
const INITIAL_PATTERN = /^[a-z]$/;

export function parseName(name: string): ParsedName {
  const words = splitNormalizedWords(name).filter(word => !FUNCTION_WORDS.has(word));
  const isDistinctive = (word: string) => !KIND_WORDS.has(word) && !INITIAL_PATTERN.test(word);
  return { words, distinctiveWords: words.filter(isDistinctive) };
}

function isSubset(words: string[], otherWords: string[]): boolean {
  return words.every(word => otherWords.includes(word));
}

export function compareNames(first: ParsedName, second: ParsedName): NameMatch | undefined {
  const [shorter, longer] =
    first.distinctiveWords.length <= second.distinctiveWords.length
      ? [first, second]
      : [second, first];
  const distinctiveText = shorter.distinctiveWords.join('');
  if (first.words.length > 0 && first.words.join('') === second.words.join('')) {
    // A name such as "Boulangerie Pâtisserie" recurs in every street.
    return longer.distinctiveWords.length > 0 ? 'identical' : 'partial';
  }
  if (distinctiveText === '' || !isSubset(shorter.distinctiveWords, longer.distinctiveWords)) {
    return undefined;
  }
  if (
    isSubset(longer.distinctiveWords, shorter.distinctiveWords) &&
    (isSubset(first.words, second.words) || isSubset(second.words, first.words))
  ) {
    return 'equivalent';
  }
  return distinctiveText.length >= MIN_PARTIAL_LETTER_COUNT ? 'partial' : undefined;
}
