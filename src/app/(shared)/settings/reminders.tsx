export { GlanceScreen as default } from '@/components/glance/GlanceScreen';
