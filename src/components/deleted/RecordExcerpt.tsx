import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { rulesOf, type Kind } from '@/domain/records/kinds';
import { photoIdsOf } from '@/domain/records/record';
import { capitalised, counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { radius, size } from '@/theme/tokens';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/Photo';
import { Text } from '@/ui/Text';
import { IconTile } from '@/ui/tiles';
import { KIND_LOOKS, type ListedKind } from '../records/kindLooks';

interface RecordExcerptProps {
  kind: Kind;
  data: object | null;
  /** Leaves none of its text out. */
  inFull: boolean;
}

const PLAIN_LOOK = { icon: 'document-text-outline', tone: 'neutral' } as const;

/** Enough of any record to know it by, where it has no screen of its own to open. */
export function RecordExcerpt({ kind, data: given, inFull }: RecordExcerptProps): ReactNode {
  const { formats } = useApp();
  const { noun, schema, headline, details, when } = rulesOf(kind);
  const { icon, tone } = KIND_LOOKS[kind as ListedKind] ?? PLAIN_LOOK;
  // A change may have been refused for its very shape.
  const { data = null } = schema.safeParse(given);
  const photoIds = photoIdsOf({ kind, data });
  const time = data && when?.(data);
  const text = data && details?.(data).filter(Boolean).join('\n');
  const facts = [
    capitalised(noun),
    time && (time.includes('T') ? formats.moment(time) : formats.shortDay(time)),
    photoIds.length > 0 && counted(photoIds.length, 'photo'),
  ];
  const coverId = kind in KIND_LOOKS && photoIds[0];

  return (
    <>
      <Row>
        {coverId ? (
          <Photo id={coverId} style={styles.cover} />
        ) : (
          <IconTile icon={icon} tone={tone} />
        )}
        <Column fill gap="xxs">
          {data && headline && <Text variant="strong">{headline(data)}</Text>}
          <Text variant="caption" soft>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      {text ? (
        <Text selectable={inFull} numberOfLines={inFull ? undefined : 3}>
          {text}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: size.control, height: size.control, borderRadius: radius.tile },
});
