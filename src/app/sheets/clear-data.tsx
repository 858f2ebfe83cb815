export { ClearDataScreen as default } from '@/features/clear-data/clear-data-screen';
