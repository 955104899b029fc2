import type { Permissions } from '@shared/device/Device';

async function requestMicrophone(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  if (state !== 'prompt') {
    return state === 'granted';
  }
  // A browser prompts only when capture starts.
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch {
    return false;
  }
}

export const permissions: Permissions = {
  request: name => (name === 'microphone' ? requestMicrophone() : Promise.resolve(true)),
  openSettings: () => Promise.resolve(alert('Allow the microphone in this site’s settings.')),
};
