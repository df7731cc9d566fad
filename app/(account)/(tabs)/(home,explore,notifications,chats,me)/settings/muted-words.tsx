export { MutedWordsScreen as default } from '@/features/moderation/mutedWords/MutedWordsScreen';
