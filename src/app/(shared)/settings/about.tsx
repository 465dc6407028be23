export { About as default } from '@/components/settings/About';
