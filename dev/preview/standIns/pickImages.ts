import type { PickedImage, PickImages } from '@shared/device/Pickers';

export const pickImages: PickImages = async ({ selectionLimit, includesVideos }) => {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = includesVideos ? 'image/*,video/*' : 'image/*';
  input.multiple = selectionLimit > 1;
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const files = Array.from(input.files ?? []);
  return Promise.all(files.slice(0, selectionLimit).map(readImage));
};

async function readImage(file: File): Promise<PickedImage> {
  const { width, height } = file.type.startsWith('video/')
    ? { width: 0, height: 0 }
    : await createImageBitmap(file);
  const { name, type, size } = file;
  return { uri: URL.createObjectURL(file), name, type, size, width, height, body: file };
}
