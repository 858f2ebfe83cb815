export { StyleRatingsScreen as default } from '@/features/stats/group-list-screens';
