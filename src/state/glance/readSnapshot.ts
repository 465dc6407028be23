import { takeSnapshot, type WidgetSnapshot } from '@/domain/glance/snapshot';
import { openJournalOf, PERSONAL } from '@/domain/journals';
import type { Core } from '../core';

export const SNAPSHOT_KINDS = ['couple', 'specialDay', 'plan'];

/** Of the current mode alone. Null before set-up, and while no couple journal is open. */
export async function readSnapshot(
  { settings, records, services: { system } }: Core,
  hideTitles: boolean,
): Promise<WidgetSnapshot | null> {
  const { mode, journals } = settings.getState();
  const journalId = mode === 'single' ? PERSONAL : openJournalOf(journals)?.id;
  if (mode === null || journalId === undefined) return null;
  const [[couple], specialDays, plans] = await Promise.all([
    records.entries(journalId, 'couple'),
    records.entries(journalId, 'specialDay'),
    records.entries(journalId, 'plan'),
  ]);
  const { region } = system;
  return takeSnapshot(
    { mode, region, couple: couple?.data, specialDays, plans, hideTitles },
    system.now(),
  );
}
