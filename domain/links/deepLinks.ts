export type DeepLink = { type: 'today' } | { type: 'chat' } | { type: 'task'; taskId: string }

export const TODAY_URL = 'heartwood://today'

const LINK_PATTERN = /^heartwood:\/\/\/?(today|chat|task)(?:\/([^?#]*?))?\/?(?:[?#].*)?$/i

export function getTaskUrl(taskId: string): string {
  return `heartwood://task/${encodeURIComponent(taskId)}`
}

/** Returns null for any other URL, such as a sign-in redirect, which must not navigate. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, host, encodedTaskId] = LINK_PATTERN.exec(url) ?? []
  if (!host) return null
  if (host.toLowerCase() === 'chat') return { type: 'chat' }
  if (host.toLowerCase() === 'today' || !encodedTaskId) return { type: 'today' }
  try {
    return { type: 'task', taskId: decodeURIComponent(encodedTaskId) }
  } catch {
    // `encodedTaskId` holds a malformed percent escape.
    return { type: 'today' }
  }
}
