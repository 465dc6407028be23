export { RecentlyDeleted as default } from '@/components/deleted/RecentlyDeleted';
