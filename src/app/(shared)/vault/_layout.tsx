export { VaultLayout as default } from '@/components/vault/VaultLayout';
