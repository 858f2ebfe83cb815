export { BatchListScreen as default } from '@/features/batch-list/batch-list-screen';
