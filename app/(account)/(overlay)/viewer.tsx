export { MediaViewerScreen as default } from '@/features/viewer/MediaViewerScreen';
