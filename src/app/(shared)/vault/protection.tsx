export { Protection as default } from '@/components/vault/Protection';
