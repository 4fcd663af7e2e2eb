import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Contour } from '../illustrations/Contour'
import { Card, type CardProps } from './Card'

interface InversePanelProps extends Omit<CardProps, 'surface'> {
  hasContour?: boolean
}

/** The dark brown card, at most one on a screen. Its text takes the `onInverse*` colours. */
export function InversePanel({
  hasContour = true,
  style,
  children,
  ...props
}: InversePanelProps): ReactElement {
  return (
    <Card surface="inverse" style={[styles.panel, style]} {...props}>
      {hasContour && (
        <View style={styles.contour}>
          <Contour size={160} ringCount={9} seed="panel" isOnInverse />
        </View>
      )}
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  contour: { position: 'absolute', top: -108, right: -52, opacity: 0.75, pointerEvents: 'none' },
})
