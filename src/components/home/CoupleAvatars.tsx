import type { ReactNode } from 'react';
import { nameAt, SEATS } from '@/domain/journals';
import { seatTone } from '@/theme/tokens';
import { AvatarPair } from '@/ui/tiles';

export function CoupleAvatars({ names }: { names: readonly [string, string] }): ReactNode {
  const people = SEATS.map((seat) => ({ name: nameAt(names, seat), tone: seatTone[seat] }));
  return <AvatarPair people={people} />;
}
