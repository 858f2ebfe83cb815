export { YeastsScreen as default } from '@/features/stats/group-list-screens';
