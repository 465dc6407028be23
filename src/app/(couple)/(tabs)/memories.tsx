export { MemoryGrid as default } from '@/components/memories/MemoryGrid';
