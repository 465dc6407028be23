export { StartCouple as default } from '@/components/onboarding/StartCouple';
