const FIRST_DELAY_MS = 1000
const MAX_DELAY_MS = 60_000

export interface RetryLoop {
  /** Runs the job now, or once more after the current run. */
  request(): void
  /** Resolves when no run is in progress. */
  waitUntilIdle(): Promise<void>
  stop(): void
}

/** Runs `job` on request. After a failure it runs again with jittered backoff, without limit. */
export function createRetryLoop(job: () => Promise<void>): RetryLoop {
  let currentRun: Promise<void> | null = null
  let isRequested = false
  let isStopped = false
  let failureCount = 0
  let timer: ReturnType<typeof setTimeout> | undefined

  async function runWhileRequested(): Promise<void> {
    while (isRequested && !isStopped) {
      isRequested = false
      clearTimeout(timer)
      try {
        await job()
        failureCount = 0
      } catch {
        const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failureCount++)
        if (!isStopped) timer = setTimeout(request, delayMs * (0.5 + Math.random() / 2))
      }
    }
    currentRun = null
  }

  function request(): void {
    if (isStopped) return
    isRequested = true
    currentRun ??= runWhileRequested()
  }

  return {
    request,
    waitUntilIdle: async () => currentRun ?? undefined,
    stop() {
      isStopped = true
      clearTimeout(timer)
    },
  }
}
