export { MuteWordScreen as default } from '@/features/moderation/mutedWords/MuteWordScreen';
