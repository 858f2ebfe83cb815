export { CompetitionEntryScreen as default } from '@/features/competition-entry/competition-entry-screen';
