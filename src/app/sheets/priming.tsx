export { PrimingScreen as default } from '@/features/priming/priming-screen';
