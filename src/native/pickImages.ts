import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import type { PickedImage, PickImages } from '@shared/device/Pickers';

export const pickImages: PickImages = async ({ selectionLimit, maxDimension, includesVideos }) => {
  const response = await launchImageLibrary({
    mediaType: includesVideos ? 'mixed' : 'photo',
    selectionLimit,
    maxWidth: maxDimension,
    maxHeight: maxDimension,
    // Converts HEIC photos to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (response.errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode ${response.errorCode}`);
  }
  return (response.assets ?? []).map(convertAsset);
};

function convertAsset({ uri, fileName, type, fileSize, width, height }: Asset): PickedImage {
  if (uri === undefined) {
    throw new Error('launchImageLibrary returned an asset without a uri');
  }
  return {
    uri,
    name: fileName ?? 'image',
    type: type ?? 'application/octet-stream',
    size: fileSize ?? 0,
    width: width ?? 0,
    height: height ?? 0,
    // React Native's networking module reads a body of this shape from the disk.
    body: { uri },
  };
}
