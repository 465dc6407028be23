export { PartnerLink as default } from '@/components/partner/PartnerLink';
