import { randomUUID } from 'node:crypto';
import type { ApiUser } from './ApiUser';
import type { Phone } from './Phone';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Draws a sunset of 960 by 540 pixels. */
export async function createPhoto({ page }: Phone, name = 'ace.png'): Promise<PickedFile> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 540 });
    const context = canvas.getContext('2d')!;
    const sky = context.createLinearGradient(0, 0, 0, 540);
    sky.addColorStop(0, '#24176B');
    sky.addColorStop(1, '#FF7A8A');
    context.fillStyle = sky;
    context.fillRect(0, 0, 960, 540);
    context.fillStyle = '#FFDF9E';
    context.fill(new Path2D('M540 300a110 110 0 1 0 220 0a110 110 0 1 0 -220 0'));
    context.fillStyle = '#3B1F7A';
    context.fill(new Path2D('M0 540V380L260 190L520 430L760 340L960 420V540Z'));
    return canvas.toDataURL();
  });
  return { name, mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Records half a second of a canvas as an MP4 file of 320 by 180 pixels. */
export async function createVideo({ page }: Phone, name = 'clutch.mp4'): Promise<PickedFile> {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const context = canvas.getContext('2d')!;
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
    const recording = new Promise<BlobEvent>(resolve => (recorder.ondataavailable = resolve));
    recorder.start();
    for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
      context.fillRect(frameIndex * 32, 0, 32, 180);
      await new Promise(resolve => setTimeout(resolve, 50));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).data.arrayBuffer())];
  });
  return { name, mimeType: 'video/mp4', buffer: Buffer.from(bytes) };
}

export async function pickFiles(phone: Phone, files: PickedFile[]) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Add photos or videos').click();
  await (await fileChooser).setFiles(files);
}

export function sendReply(user: ApiUser, original, content: string) {
  return user.call('POST', `/channels/${original.channelId}/messages`, {
    clientId: randomUUID(),
    content,
    replyToId: original.id,
  });
}

export function addReaction(user: ApiUser, { channelId, id }, emoji: string) {
  return user.call(
    'PUT',
    `/channels/${channelId}/messages/${id}/reactions/${encodeURIComponent(emoji)}`,
  );
}

export function createThread(user: ApiUser, otherUser: ApiUser) {
  return user.call('POST', '/dms', { clientId: randomUUID(), userIds: [otherUser.id] });
}

export async function openThread(phone: Phone, username: string) {
  await phone.openTab('Messages');
  await phone.getButton(new RegExp(username)).click();
}
