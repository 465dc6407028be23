import { router, type Href } from 'expo-router';
import { rulesOf, type Kind } from '@/domain/records/kinds';
import type { Pastel } from '@/theme/tokens';
import type { Action } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';

interface KindLook {
  group: string;
  icon: IconName;
  tone: Pastel;
  /** Its editor is `<path>/edit`, and its detail screen, if it has one, `<path>/<id>`. */
  path: string;
  hasDetail: boolean;
}

/** How each kind of content looks in a list, and where its screens are. */
export const KIND_LOOKS = {
  memory: {
    group: 'Memories',
    icon: 'images-outline',
    tone: 'blush',
    path: '/memory',
    hasDetail: true,
  },
  specialDay: {
    group: 'Special days',
    icon: 'gift-outline',
    tone: 'cream',
    path: '/special-day',
    hasDetail: false,
  },
  plan: { group: 'Plans', icon: 'calendar-outline', tone: 'sky', path: '/plan', hasDetail: true },
  bucketItem: {
    group: 'Bucket list',
    icon: 'sparkles-outline',
    tone: 'lilac',
    path: '/bucket-item',
    hasDetail: false,
  },
  trip: { group: 'Trips', icon: 'airplane-outline', tone: 'sage', path: '/trip', hasDetail: true },
  person: {
    group: 'People',
    icon: 'people-outline',
    tone: 'lilac',
    path: '/person',
    hasDetail: true,
  },
  dateLog: { group: 'Dates', icon: 'wine-outline', tone: 'blush', path: '/date', hasDetail: true },
} as const satisfies Partial<Record<Kind, KindLook>>;

export type ListedKind = keyof typeof KIND_LOOKS;

/** With an `id` it edits that record; without, it adds one, filled in from the other parameters. */
export function editorRoute(kind: ListedKind, params: Record<string, string> = {}): Href {
  return { pathname: `${KIND_LOOKS[kind].path}/edit`, params };
}

export function recordRoute({ kind, id }: { kind: ListedKind; id: string }): Href {
  const { path, hasDetail } = KIND_LOOKS[kind];
  return hasDetail ? { pathname: `${path}/[id]`, params: { id } } : editorRoute(kind, { id });
}

/** "Add memory" and its like. */
export function addAction(kind: ListedKind, params?: Record<string, string>): Action {
  const onPress = () => router.navigate(editorRoute(kind, params));
  return { label: `Add ${rulesOf(kind).noun}`, icon: 'add', onPress };
}
