import { takeSnapshot } from '@/domain/glance/snapshot';

export const snapshotNow = () =>
  takeSnapshot(
    {
      mode: 'couple',
      region: { locale: 'en-GB', uses24HourClock: true },
      couple: { startDate: '2027-01-01', names: ['Alex', 'Sam'] },
      specialDays: [{ id: 'day', data: { title: 'Moving in', date: '2027-02-25' } }],
      plans: [
        {
          id: 'dinner',
          data: {
            title: 'Dinner',
            status: 'planned',
            startsAt: new Date(2027, 1, 21, 19, 30).toISOString(),
          },
        },
      ],
    },
    Date.now(),
  );
