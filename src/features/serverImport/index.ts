export { ImportPreviewScreen } from './screens/ImportPreviewScreen/ImportPreviewScreen';
export { ImportServerScreen } from './screens/ImportServerScreen/ImportServerScreen';
