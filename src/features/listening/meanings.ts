import { stemmer } from 'stemmer';
import { foldAccents } from '../../utils/foldAccents';

/** Replies with fewer topic words, such as "No harm done", often have a synonym with no shared word. */
const MIN_TOPIC_WORD_COUNT = 2;

/** Function words, and the vocabulary of greetings, thanks, consent, reassurance and delay. */
const GENERIC_WORDS = `a about ahead all already also am an and another any anything are as at away
  back be been bit both but by can come could did do does done don else even ever for from get give
  go going got had has have he her here him his how i if in is isn it its just know let like little
  ll look m make may me more most much must my need never no none not nothing now of off on once one
  only or our out over please put re really s say see shall she should so some something still t
  take tell than that the their them then there these they thing think this those to too try up us
  ve very want was way we well were what when where which who will with won would yes yet you your
  absolutely afraid afternoon agreed alright apologies bother bring bye care certainly choice course
  day delighted enjoy evening exactly excellent excuse fine glad gladly good goodbye great hang happy
  harm hello help hold hope journey kind later left lovely luck matter meet mention mind minute
  moment morning nice night ok okay perfect pleasure problem quite rest right safe same second soon
  sorry stay straight sure thank time trip trouble unfortunately visit wait welcome wish worry`;
const GENERIC_STEMS = new Set(GENERIC_WORDS.split(/\s+/).map(word => stemmer(word)));

export interface Meaning {
  topicStems: string[];
  /** Set when the reply opens with "Yes," or "No,". */
  polarity: string | undefined;
}

export function parseMeaning(english: string): Meaning {
  const text = foldAccents(english);
  const stems = (text.match(/[a-z\d]+/g) ?? []).map(word => stemmer(word));
  return {
    topicStems: stems.filter(stem => !GENERIC_STEMS.has(stem)),
    polarity: /^(yes|no)[,.!]/.exec(text)?.[1],
  };
}

/** Whether `option` says something concrete that `answer` does not, so it cannot be a paraphrase. */
export function isDistinctMeaning(option: Meaning, answer: Meaning): boolean {
  return (
    option.topicStems.length >= MIN_TOPIC_WORD_COUNT &&
    !option.topicStems.some(stem => answer.topicStems.includes(stem)) &&
    (!option.polarity || option.polarity !== answer.polarity)
  );
}

/** Holds only for two replies to the same phrase. */
export function isOppositeMeaning(option: Meaning, answer: Meaning): boolean {
  return Boolean(option.polarity && answer.polarity) && option.polarity !== answer.polarity;
}
