import { useMemo, useState, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { readRange } from '@/domain/stats/range';
import { describeRecap, recapOf, type Recap } from '@/domain/stats/recap';
import { useApp } from '@/state/hooks';
import { useEntries } from '@/state/recordHooks';
import { Button } from '@/ui/Button';
import { ListGroup, ToggleRow } from '@/ui/ListRow';
import { LoadState } from '@/ui/LoadState';
import { Screen } from '@/ui/Screen';
import { useAttempt } from '@/ui/useAttempt';
import { loadArtwork } from '../drawing/loadArtwork';
import { QuietRange } from '../stats/QuietRange';
import { RangePicker } from '../stats/RangePicker';
import { useSummary } from '../stats/useSummary';
import { RecapPreview } from './RecapPreview';

export function RecapScreen(params: { range?: string }): ReactNode {
  const { formats, services } = useApp();
  const { locale } = services.system.region;
  const { run, busy } = useAttempt();
  const [range, setRange] = useState(readRange(params.range));
  const [showAmounts, setShowAmounts] = useState(false);
  const { summary, bounds, loading: datesLoading } = useSummary(range);
  const { entries: people, ...peopleLoading } = useEntries(PERSONAL, 'person');
  // Names can't be kept off the card until they are known.
  const knowsNames = peopleLoading.status === 'ready' || peopleLoading.status === 'damaged';
  const loading = knowsNames ? datesLoading : peopleLoading;
  const recap = useMemo(() => {
    const names = people.map(({ data }) => data.name);
    return knowsNames && recapOf(summary, { range, showAmounts, names, formats, locale });
  }, [knowsNames, summary, range, showAmounts, people, formats, locale]);

  async function share(shown: Recap): Promise<void> {
    const { artwork, fallbackFontUris } = await loadArtwork(
      services.graphics,
      describeRecap(shown),
    );
    const png = artwork.toPng(await artwork.recapScene(shown, fallbackFontUris));
    const name = `fondays-recap-${range || 'all-time'}.png`;
    await services.documents.shareFile(name, 'image/png', (append) => append(png));
  }

  return (
    <Screen
      title="Recap"
      footer={
        recap && (
          <Button
            label="Share"
            icon="share-outline"
            busy={busy}
            onPress={() => run(() => share(recap))}
          />
        )
      }
    >
      <RangePicker range={range} bounds={bounds} onChange={setRange} />
      <LoadState {...loading} />
      {recap ? (
        <>
          <RecapPreview recap={recap} />
          <ListGroup>
            <ToggleRow
              title="Show amounts"
              detail="Never names or photos"
              value={showAmounts}
              onChange={setShowAmounts}
            />
          </ListGroup>
        </>
      ) : (
        loading.status === 'ready' && <QuietRange range={range} />
      )}
    </Screen>
  );
}
