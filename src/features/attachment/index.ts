export { AttachmentList } from './components/AttachmentList';
export { UploadTray } from './components/UploadTray';
export { type Uploads, useUploads } from './hooks/useUploads';
