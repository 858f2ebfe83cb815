export { ReadingListScreen as default } from '@/features/reading/reading-list-screen';
