export { FirstOffer as default } from '@/components/onboarding/FirstOffer';
