export { CouplePlans as default } from '@/components/plans/CouplePlans';
