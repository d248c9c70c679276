/** Colours are `#RRGGBB` strings. */
function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function formatChannels(channels: number[]): string {
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** Returns `from` at ratio 0 and `to` at ratio 1. */
export function mixColors(from: string, to: string, ratio: number): string {
  const target = parseChannels(to);
  return formatChannels(
    parseChannels(from).map((channel, index) => channel + ((target[index] ?? 0) - channel) * ratio),
  );
}

const SHADOW_CHANNEL_FACTORS = [0.8, 0.72, 0.6];
const SHADOW_GAMMA = 1.45;

/** Darkens towards a warmer, more saturated colour, because grey shadows make food look stale. */
export function darkenColor(color: string, ratio: number): string {
  const shadowChannels = parseChannels(color).map(
    (channel, index) =>
      255 * (channel / 255) ** SHADOW_GAMMA * (SHADOW_CHANNEL_FACTORS[index] ?? 1),
  );
  return mixColors(color, formatChannels(shadowChannels), ratio);
}

const HIGHLIGHT_GAMMA = 0.42;

/** Lightens along a gamma curve, which keeps the hue where a mix with white would fade it. */
export function lightenColor(color: string, ratio: number): string {
  const highlightChannels = parseChannels(color).map(
    (channel) => 255 * (channel / 255) ** HIGHLIGHT_GAMMA,
  );
  return mixColors(color, formatChannels(highlightChannels), ratio);
}
