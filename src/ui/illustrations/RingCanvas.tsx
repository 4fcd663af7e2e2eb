import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'

interface RingCanvasProps {
  size: number
  /** The side of the coordinate system. By default, one unit is one point. */
  viewBoxSize?: number
  /** Views centred over the drawing. */
  overlay?: ReactNode
  /** SVG elements. The origin is the centre of the canvas. */
  children: ReactNode
}

export function RingCanvas({
  size,
  viewBoxSize = size,
  overlay,
  children,
}: RingCanvasProps): ReactElement {
  const origin = -viewBoxSize / 2
  return (
    <View style={styles.canvas(size)}>
      <View aria-hidden style={styles.drawing}>
        <Svg
          width={size}
          height={size}
          viewBox={`${origin} ${origin} ${viewBoxSize} ${viewBoxSize}`}
        >
          {children}
        </Svg>
      </View>
      {overlay}
    </View>
  )
}

const styles = StyleSheet.create({
  canvas: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
  }),
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
})
