export { EditBatchScreen as default } from '@/features/batch-form/edit-batch-screen';
