import { useMemo, useState, type ReactNode } from 'react';
import { readRange } from '@/domain/stats/range';
import { describeRecap, recapOf, type Recap } from '@/domain/stats/recap';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { ListGroup, ToggleRow } from '@/ui/ListRow';
import { LoadState } from '@/ui/LoadState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';
import { loadArtwork } from '../drawing/loadArtwork';
import { EmptyRange } from '../stats/EmptyRange';
import { RangePicker } from '../stats/RangePicker';
import { useSummary } from '../stats/useSummary';
import { RecapPreview } from './RecapPreview';
import { useNamesById } from './useNamesById';

export function RecapScreen(params: { range?: string }): ReactNode {
  const { formats, services } = useApp();
  const { locale } = services.system.region;
  const { run, busy } = useAttempt();
  const [range, setRange] = useState(readRange(params.range));
  const [showAmounts, setShowAmounts] = useState(false);
  const { summary, bounds, loading: datesLoading } = useSummary(range);
  const { namesById, ...namesLoading } = useNamesById();
  // Names can't be redacted until they have loaded.
  const loading = namesById ? datesLoading : namesLoading;
  const recap = useMemo(
    () => namesById && recapOf(summary, { range, showAmounts, namesById, formats, locale }),
    [namesById, summary, range, showAmounts, formats, locale],
  );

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
              icon="wallet-outline"
              tone="cream"
              value={showAmounts}
              onChange={setShowAmounts}
            />
          </ListGroup>
          <Text variant="caption" soft centered>
            Names and photos stay off the card.
          </Text>
        </>
      ) : (
        loading.status === 'ready' && <EmptyRange range={range} onChange={setRange} />
      )}
    </Screen>
  );
}
