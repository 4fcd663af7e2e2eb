import type { ReactElement } from 'react'
import { Circle, G, Path } from 'react-native-svg'

const LEAF_TRANSFORMS = [
  'translate(17.2 36.8) rotate(174)',
  'translate(11.4 31.3) rotate(206)',
  'translate(11.4 31.3) rotate(292)',
  'translate(9.5 23.5) rotate(238)',
  'translate(9.5 23.5) rotate(324)',
  'translate(12 15.9) rotate(270)',
  'translate(12 15.9) rotate(356)',
  'translate(15.1 12.6) rotate(322)',
]

const laurelBranch = (
  <>
    {LEAF_TRANSFORMS.map((transform) => (
      <Path key={transform} transform={transform} d="M0 0Q3.3-2.6 7.2 0Q3.3 2.6 0 0Z" />
    ))}
    <Path d="M28.5 41.5 24 38.5A14.5 14.5 0 0 1 15.1 12.6" />
  </>
)

/** Line drawings on a 48 × 48 grid, by mentor id. They inherit their stroke. */
export const mentorEmblems: Record<string, ReactElement> = {
  atalanta: (
    <G transform="rotate(-45 24 24)">
      <Path d="M21 5c0 3 2 4 4 5.5 5 3.5 7 8 7 13.5s-2 10-7 13.5C23 39 21 40 21 43M21.5 7.5 13 24l8.5 16.5M7 24h37M39.5 20.5 44 24l-4.5 3.5M7 24l-3-3M7 24l-3 3M10.5 24l-3-3M10.5 24l-3 3" />
    </G>
  ),
  athena: (
    <>
      <Path d="M12.5 7.5c2 2.5 4 3 6 3h11c2 0 4-.5 6-3V26c0 7-5 12-11.5 12S12.5 33 12.5 26ZM22.3 22.5 24 25.5l1.7-3M12.7 25c4.5 1.5 6.5 6 6 11.5M35.3 25c-4.5 1.5-6.5 6-6 11.5M21 38v3.5M27 38v3.5M13 41.5h22" />
      <Circle cx="19" cy="18" r="4" />
      <Circle cx="29" cy="18" r="4" />
      <Path d="M19 18h.01M29 18h.01" strokeWidth={2.8} />
    </>
  ),
  confucius: (
    <Path d="M24 6v3M9 16.5c6 .5 11-2.5 15-7.5 4 5 9 8 15 7.5-1 2-3 3-5 3H14c-2 0-4-1-5-3ZM17 19.5V24M31 19.5V24M6 26.5c4 .5 8-.5 11-2.5h14c3 2 7 3 11 2.5-1 2.3-3 3.5-6 3.5H12c-3 0-5-1.2-6-3.5ZM15 30v10M33 30v10M11 40h26M21 40v-3.5a3 3 0 0 1 6 0V40" />
  ),
  epictetus: (
    <Path d="M6 24h6c3 0 5-2.5 11-2.5 7 0 12 2.5 12 6C35 32 30 35 23.5 35 16 35 11 30 6 24ZM34.5 25c3-5 9-3.5 8 1-.6 3-4 4.5-8.5 4.5M20 35l-2 4.5h11.5l-2-4.5M19.5 21.5c.5-4 8-4 8.5.4M23.7 18.3v-2M18 27c3 1.3 8 1.3 11.5 0M9 20.5c-4.5-2-3-6.5.5-11 .5 4 5.5 8.5-.5 11Z" />
  ),
  hypatia: (
    <>
      <Circle cx="24" cy="26.5" r="15" />
      <Circle cx="24" cy="23" r="8" />
      <Circle cx="24" cy="7.5" r="2.5" />
      <Path d="M13.5 37 34.5 16M9 26.5h3M36 26.5h3M24 38.5v3M13.4 15.9l1.8 1.8M32.8 35.3l1.8 1.8" />
      <Circle cx="24" cy="26.5" r="1.6" />
    </>
  ),
  laozi: (
    <Path d="M6 29c7 0 8-19 21-19 6 0 10 4 10 8.5 0 3-2.3 5-5 5-2.2 0-3.6-1.4-3.6-3M28.4 20.5c0-1.3.8-2.2 2-2.4M26.5 14.5C19 17 19 30 31 30c4 0 8-.7 11-2M7 35c3 0 3.5-1.5 5.7-1.5s3 2 5.6 2 3.5-1.5 5.7-1.5 3 1.5 5.7 1.5 3.4-1.5 5.6-1.5S38 35 41 35M13 40.5c2.5 0 3-1 5.3-1s3.2 1.5 5.7 1.5 3.4-1.5 5.7-1.5 2.8 1 5.3 1" />
  ),
  'leonardo-da-vinci': (
    <>
      <Circle cx="24" cy="12.5" r="3.5" />
      <Path d="M24 9V5M22.5 15.8 12.5 38l-.5 4 2.8-3L24 20l9.2 19 2.8 3-.5-4-10-22.2M9.5 26c8 7 21 7 29 0M24 28.5V34" />
    </>
  ),
  'marcus-aurelius': (
    <G strokeWidth={1.4}>
      {laurelBranch}
      <G transform="matrix(-1 0 0 1 48 0)">{laurelBranch}</G>
    </G>
  ),
  'miyamoto-musashi': (
    <Path d="M15.5 30.5C24 24 32 16 39 6.5c.5 3-.3 4.7-1.5 6.3C32 20 25 27 17.7 32.8M13 28.5l6.5 7M15 31.5l-7.5 6.3 2.2 2.5 7.3-6.5M32.5 30.5c-2-1.5-4-3.2-6-5M23.5 22.8C19.5 19 16 15.5 12 10.5c-.5 3 .3 4.5 1.5 6 2.3 3 4.8 5.7 7.5 8.4M24 27.5l6.3 5.3M35 28.5l-6.5 7M33 31.5l7.5 6.3-2.2 2.5-7.3-6.5" />
  ),
  rumi: (
    <>
      <G transform="rotate(40 24 24)">
        <Path d="M21.5 8v35h5V8M19.5 3.5h9L26.5 8h-5ZM21.5 13h5M21.5 38.5h5" />
        <Path d="M24 19h.01M24 24h.01M24 29h.01M24 34h.01" strokeWidth={2} />
      </G>
      <Path d="M18.5 9.5a6 6 0 1 0 1 10.5 5.7 5.7 0 0 1-1-10.5ZM31 28.5c2.5.5 4 2.5 4 5M32.5 24c4.5 1 7.5 4.5 7 10" />
    </>
  ),
  seneca: (
    <Path d="M13 7h22M13 41h22M16 7v4c0 7 6.5 9 6.5 13S16 30 16 37v4M32 7v4c0 7-6.5 9-6.5 13S32 30 32 37v4M19.5 15h9M19 38c1-3 3-4.5 5-5.5 2 1 4 2.5 5 5.5M24 27v2" />
  ),
  socrates: (
    <>
      <Path d="M13.5 9h21M17 14.5h14M13.5 9a4.5 4.5 0 1 0 4 6M34.5 9a4.5 4.5 0 1 1-4 6M17.5 17v19M30.5 17v19M21.8 19v14M26.2 19v14M15 36.5h18M12.5 40.5h23" />
      <Circle cx="13.3" cy="13.5" r="1" />
      <Circle cx="34.7" cy="13.5" r="1" />
    </>
  ),
}
