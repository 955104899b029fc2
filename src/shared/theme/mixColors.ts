/** Returns the red, green and blue values of a `#RRGGBB` colour. */
export function parseChannels(color: string): number[] {
  return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));
}

export function formatChannels(channels: readonly number[]): string {
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the colour at `ratio`, from 0 to 1, of a gradient between two `#RRGGBB` colours. */
export function mixColors(startColor: string, endColor: string, ratio: number): string {
  const endChannels = parseChannels(endColor);
  return formatChannels(
    parseChannels(startColor).map((start, index) =>
      Math.round(start + ((endChannels[index] ?? start) - start) * ratio),
    ),
  );
}
