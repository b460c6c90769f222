function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

/** Returns the red, green and blue channels (0-255) of a `#RRGGBB` color. */
export function parseChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

/** Returns a `#RRGGBB` color as `#RRGGBBAA`. `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color.slice(0, 7)}${toHexByte(opacity * 255)}`;
}

/** Returns the opaque result of drawing `foreground` at `opacity` over `background`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map(
    (channel, index) => channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity),
  );
  return `#${channels.map(toHexByte).join('')}`;
}
