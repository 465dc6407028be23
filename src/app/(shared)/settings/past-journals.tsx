export { PastJournals as default } from '@/components/journals/PastJournals';
