import type { Clipboard } from '@shared/device/Device';

export const clipboard: Clipboard = {
  readText: () => navigator.clipboard.readText(),
  writeText: text => navigator.clipboard.writeText(text),
};
