import type { Permissions } from '@shared/device/Device';

async function requestCapture(name: 'microphone' | 'camera'): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name });
  if (state !== 'prompt') {
    return state === 'granted';
  }
  // A browser prompts only when capture starts.
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: name === 'microphone',
      video: name === 'camera',
    });
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch {
    return false;
  }
}

export const permissions: Permissions = {
  request: name => (name === 'notifications' ? Promise.resolve(true) : requestCapture(name)),
  areNotificationsAllowed: () => Promise.resolve(true),
  openSettings: () => Promise.resolve(alert('Allow the microphone in this site’s settings.')),
};
