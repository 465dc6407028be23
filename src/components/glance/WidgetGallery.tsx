import type { ReactNode } from 'react';
import type { WidgetName } from '@/domain/glance/catalogue';
import { widgetFace } from '@/domain/glance/faces';
import type { WidgetSnapshot } from '@/domain/glance/snapshot';
import { Column, Row } from '@/ui/layout';
import { WidgetPicture } from './WidgetPicture';

interface WidgetGalleryProps {
  snapshot: WidgetSnapshot | null;
  moment: number;
}

export function WidgetGallery({ snapshot, moment }: WidgetGalleryProps): ReactNode {
  const widget = (name: WidgetName) => ({ name, face: widgetFace(name, snapshot, moment) });
  return (
    <Column>
      <Row>
        <WidgetPicture
          {...widget(snapshot?.mode === 'single' ? 'NextPlan' : 'DaysTogether')}
          wide
        />
      </Row>
      {snapshot?.mode !== 'single' && (
        <Row wrap>
          <WidgetPicture {...widget('NextPlan')} />
          <WidgetPicture {...widget('NextSpecialDay')} />
        </Row>
      )}
    </Column>
  );
}
