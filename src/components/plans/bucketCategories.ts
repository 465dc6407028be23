export const BUCKET_CATEGORIES = {
  place: { value: 'place', label: 'Place', icon: 'location-outline', tone: 'sky' },
  activity: { value: 'activity', label: 'Activity', icon: 'sparkles-outline', tone: 'lilac' },
} as const;
