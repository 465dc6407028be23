export { VaultGrid as default } from '@/components/vault/VaultGrid';
