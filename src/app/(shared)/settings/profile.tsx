export { ProfileSettings as default } from '@/components/profile/ProfileSettings';
