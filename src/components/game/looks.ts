import type { Category } from '@/domain/game/questions';
import { awaitsMark, matchesIn, type Round } from '@/domain/game/round';
import { SEATS } from '@/domain/journals';
import type { Tone } from '@/theme/tokens';
import type { IconName } from '@/ui/Icon';

interface Look {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_LOOKS: Record<Category, Look> = {
  food: { label: 'Food and drink', icon: 'restaurant-outline', tone: 'cream' },
  everyday: { label: 'Everyday life', icon: 'home-outline', tone: 'sage' },
  childhood: { label: 'Growing up', icon: 'balloon-outline', tone: 'sky' },
  us: { label: 'The two of you', icon: 'heart-outline', tone: 'blush' },
  travel: { label: 'Going places', icon: 'compass-outline', tone: 'sage' },
  culture: { label: 'Watch, read, play', icon: 'film-outline', tone: 'lilac' },
  whatIf: { label: 'What if', icon: 'planet-outline', tone: 'lilac' },
  character: { label: 'So very you', icon: 'finger-print-outline', tone: 'blush' },
  joys: { label: 'Little joys', icon: 'sunny-outline', tone: 'cream' },
  future: { label: 'Some day', icon: 'telescope-outline', tone: 'sky' },
};

/** Where a round stands, in a word or two. A past journal's rounds ask for nothing. */
export function standingLook(round: Round, readOnly: boolean): Look {
  if (round.state !== 'revealed') {
    if (readOnly) return { label: 'Unfinished', icon: 'lock-closed-outline', tone: 'neutral' };
    const isMine = round.onOnePhone ? round.state === 'open' : round.toPlay.length > 0;
    return isMine
      ? { label: 'Your turn', icon: 'create-outline', tone: 'blush' }
      : { label: 'Waiting', icon: 'hourglass-outline', tone: 'sky' };
  }
  if (awaitsMark(round) && !readOnly) {
    return { label: 'See the reveal', icon: 'sparkles', tone: 'blush' };
  }
  const matches = matchesIn(round);
  if (matches === 2) return { label: 'Both matched', icon: 'heart', tone: 'sage' };
  if (matches === 1) return { label: 'One matched', icon: 'heart-half', tone: 'sage' };
  const isMarked = SEATS.every((seat) => round.sides[seat].matched !== undefined);
  return { label: isMarked ? 'Two surprises' : 'Revealed', icon: 'bulb-outline', tone: 'neutral' };
}

export function verdictLook(matched: boolean | undefined): Look {
  if (matched === undefined)
    return { label: 'Not marked', icon: 'hourglass-outline', tone: 'neutral' };
  return matched
    ? { label: 'Match', icon: 'heart-outline', tone: 'sage' }
    : { label: 'Not quite', icon: 'bulb-outline', tone: 'sky' };
}
