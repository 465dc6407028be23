export { RecoveryCode as default } from '@/components/vault/RecoveryCode';
