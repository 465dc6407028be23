export { SyncScreen as default } from '@/components/account/SyncScreen';
