import { tuneOpus } from './opus';

test('adds DTX and the packet duration to the Opus format only', () => {
  const sdp = 'a=rtpmap:111 opus/48000/2\r\na=fmtp:111 minptime=10\r\na=fmtp:63 111/111\r\n';

  expect(tuneOpus(sdp)).toBe(
    'a=rtpmap:111 opus/48000/2\r\n' +
      'a=fmtp:111 minptime=10;usedtx=1;maxaveragebitrate=24000\r\na=ptime:40\r\n' +
      'a=fmtp:63 111/111\r\n',
  );
});
