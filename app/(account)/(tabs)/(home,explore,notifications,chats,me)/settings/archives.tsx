export { ArchivesScreen as default } from '@/features/archives/ArchivesScreen';
