export { Subscription as default } from '@/components/settings/Subscription';
