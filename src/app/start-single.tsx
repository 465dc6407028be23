export { StartSingle as default } from '@/components/profile/StartSingle';
