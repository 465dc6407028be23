export { FirstVaultPin as default } from '@/components/vault/FirstVaultPin';
