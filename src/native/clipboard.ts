import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '@shared/device/Device';

export const clipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: text => Promise.resolve(NativeClipboard.setString(text)),
};
