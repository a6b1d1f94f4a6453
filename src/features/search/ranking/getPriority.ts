import type { SearchableLine } from '../../../database/searchableLineRepository';
import type { Entry } from '../indexing/entries';

export interface SearchContext {
  countryCode: string | null;
  /** The ids of the scenario and the venue that the traveller is looking at. */
  ownerIds: string[];
}

const GROUP_FACTORS: Record<string, number> = { essentials: 1.06, universal: 1.04, special: 0.94 };

function getEnglishLinePriority(line: SearchableLine, isCurrentOwner: boolean): number {
  if (line.isSmallTalk) return 0.4;
  const ownerFactor = isCurrentOwner ? 1.2 : line.isVenueLine ? 0.65 : 1;
  if (line.speakerRole === 'staff') return ownerFactor * (line.isReply ? 0.55 : 0.65);
  if (line.isReply) return ownerFactor * 0.8;
  return ownerFactor * (line.isKeyPhrase ? 1.1 : 1) * (GROUP_FACTORS[line.group ?? ''] ?? 1);
}

function getForeignLinePriority(line: SearchableLine, isCurrentOwner: boolean): number {
  const ownerFactor = isCurrentOwner ? 1.1 : line.isVenueLine ? 0.85 : 1;
  const staffFactor = line.isReply ? 0.93 : 1.12;
  const roleFactor = line.speakerRole === 'staff' ? staffFactor : line.isKeyPhrase ? 0.92 : 0.88;
  return ownerFactor * roleFactor * (line.isSmallTalk ? 0.8 : 1);
}

/** An English query is for something to say. One in the language is for something heard or read. */
export function getPriority(entry: Entry, isEnglish: boolean, context: SearchContext): number {
  switch (entry.kind) {
    case 'line': {
      const isCurrentOwner = context.ownerIds.includes(entry.line.ownerId);
      return (isEnglish ? getEnglishLinePriority : getForeignLinePriority)(
        entry.line,
        isCurrentOwner,
      );
    }
    case 'word':
      return isEnglish ? 0.88 : 1.15;
    case 'venue':
      return 0.85;
    case 'city':
      return 1;
    case 'item':
      return 0;
  }
}
