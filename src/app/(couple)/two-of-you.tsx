export { CoupleSettings as default } from '@/components/settings/CoupleSettings';
