export { MilestoneScreen as default } from '@/features/milestone/milestone-screen';
