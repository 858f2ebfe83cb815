export { TastingNoteScreen as default } from '@/features/tasting-note/tasting-note-screen';
