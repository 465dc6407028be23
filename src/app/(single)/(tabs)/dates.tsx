export { DateList as default } from '@/components/dates/DateList';
