import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { Kind } from '@/domain/records/kinds';

export default function PhotosRoute(): ReactNode {
  const { kind, id, index } = useLocalSearchParams<{ kind: Kind; id: string; index: string }>();
  return <PhotoViewer kind={kind} id={id} startAt={Number(index) || 0} />;
}
