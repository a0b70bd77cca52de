export { MediaGrid } from './components/MediaGrid';
export { MediaImage } from './components/MediaImage';
export { MediaListField } from './components/MediaListField';
export { MediaViewer } from './components/MediaViewer';
export { PhotoField } from './components/PhotoField';
export { UploadStatus } from './components/UploadStatus';
export { usePrepareMedia, useUploadMedia } from './hooks/useMediaSubmission';
export type { FormMedia } from './types';
export { describeRefusal } from './uploadState';
