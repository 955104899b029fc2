const OPUS_PARAMETERS = 'usedtx=1;maxaveragebitrate=24000';
const PACKET_DURATION_MS = 40;

/**
 * Makes this side send Opus with discontinuous transmission and long packets, which keeps the
 * upstream of a full mesh small. An encoder takes these settings from the remote description.
 */
export function tuneOpus(remoteSdp: string): string {
  const payloadType = /^a=rtpmap:(\d+) opus\//im.exec(remoteSdp)?.[1];
  const formatLine = new RegExp(`^a=fmtp:${payloadType} [^\\r\\n]*`, 'm');
  return remoteSdp.replace(formatLine, `$&;${OPUS_PARAMETERS}\r\na=ptime:${PACKET_DURATION_MS}`);
}
