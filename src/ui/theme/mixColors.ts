/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` colour. */
export function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16))
}

/** Interpolates two `#RRGGBB` colours: `ratio` 0 returns `from`, and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const toChannels = parseChannels(to)
  const channels = parseChannels(from).map((channel, index) =>
    Math.round(channel + ((toChannels[index] ?? channel) - channel) * ratio),
  )
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`
}
