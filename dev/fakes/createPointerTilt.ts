import type { Tilt } from '@/services'

/** The pointer's position in the window stands in for the phone's tilt. */
export function createPointerTilt(): Tilt {
  return {
    subscribe(listener) {
      function handlePointerMove({ clientX, clientY }: PointerEvent): void {
        listener({
          x: (2 * clientX) / window.innerWidth - 1,
          y: (2 * clientY) / window.innerHeight - 1,
        })
      }
      window.addEventListener('pointermove', handlePointerMove)
      return () => window.removeEventListener('pointermove', handlePointerMove)
    },
  }
}
