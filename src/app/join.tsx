export { EnterInvite as default } from '@/components/partner/EnterInvite';
