export { DeleteScreen as default } from '@/components/backup/DeleteScreen';
