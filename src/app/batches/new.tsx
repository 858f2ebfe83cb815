export { NewBatchScreen as default } from '@/features/batch-form/new-batch-screen';
