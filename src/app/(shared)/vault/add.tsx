export { AddToVault as default } from '@/components/vault/AddToVault';
