export { PlainStack as default } from '@/ui/navigation';
