export { EnterCode as default } from '@/components/vault/EnterCode';
