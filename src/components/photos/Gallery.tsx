import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { photoIdsOf, type Revision } from '@/domain/records/record';
import { Photo } from '@/ui/Photo';
import { Touchable } from '@/ui/Touchable';
import { PhotoGrid } from './PhotoGrid';

interface GalleryProps {
  record: Revision;
  /** The first photo large, or the others in a grid. */
  part: 'cover' | 'others';
}

/** A record's photos. Each opens the viewer. */
export function Gallery({ record, part }: GalleryProps): ReactNode {
  const { kind, id } = record;
  const ids = photoIdsOf(record);
  const [cover, ...others] = ids.map((photoId, index) => (
    <Touchable
      key={photoId}
      aria-label={`Open photo ${index + 1} of ${ids.length}`}
      onPress={() => router.navigate({ pathname: '/photos', params: { kind, id, index } })}
    >
      <Photo id={photoId} size={index === 0 ? 'full' : 'thumb'} ratio={index === 0 ? 4 / 3 : 1} />
    </Touchable>
  ));
  const grid = others.length > 0 && (
    <PhotoGrid columns={[2, 4].includes(others.length) ? 2 : 3}>{others}</PhotoGrid>
  );
  return part === 'cover' ? cover : grid;
}
