export { PlanList as default } from '@/components/plans/PlanList';
