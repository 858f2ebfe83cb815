export { WortCorrectionScreen as default } from '@/features/settings/wort-correction-screen';
