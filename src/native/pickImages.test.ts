import { launchImageLibrary } from 'react-native-image-picker';
import { pickImages } from './pickImages';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function pickWithResponse(response: object) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return pickImages({ selectionLimit: 1 });
}

test('returns a body that refers to the file', async () => {
  const [image] = await pickWithResponse({ assets: [{ uri: 'file:///a.jpg', fileSize: 9 }] });

  expect(image).toMatchObject({ size: 9, body: { uri: 'file:///a.jpg' } });
});

test('returns no image when the user cancels', async () => {
  expect(await pickWithResponse({ didCancel: true })).toEqual([]);
});

test('rejects with the error code', async () => {
  await expect(pickWithResponse({ errorCode: 'permission' })).rejects.toThrow('permission');
});
