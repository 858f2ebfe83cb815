export { RescheduleScreen as default } from '@/features/reschedule/reschedule-screen';
