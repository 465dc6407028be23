-- See `JournalRow.wasClamped` in src/domain/sync/merge.ts.
alter table records add column was_clamped boolean not null default false;
