import { Easing } from 'react-native-reanimated'

/** Reanimated skips an animation under Reduce Motion unless it sets `ReduceMotion.Never`. */
export const motion = {
  durationMs: {
    press: 100,
    toggle: 180,
    fade: 240,
    transition: 320,
    sealPress: 420,
    ringDraw: 600,
    themeChange: 800,
    ripple: 900,
    loadingCycle: 1400,
    stagger: 40,
  },
  easing: {
    standard: Easing.bezier(0.2, 0, 0, 1),
    accelerate: Easing.bezier(0.5, 0, 0.9, 0.4),
  },
  spring: {
    standard: { damping: 20, stiffness: 220, mass: 1 },
    overshoot: { damping: 12, stiffness: 180, mass: 1 },
  },
} as const
