export { TripList as default } from '@/components/trips/TripList';
