export { AttachmentList } from './components/AttachmentList';
export { UploadTray } from './components/UploadTray';
export { useUploads } from './hooks/useUploads';
export { UploadQueue } from './services/UploadQueue';
