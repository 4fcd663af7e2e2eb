import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Contour } from '../illustrations/Contour'
import { RingBlob } from '../illustrations/RingBlob'
import type { IconName } from '../text/Icon'
import { Text } from '../text/Text'

interface EmptyStateProps {
  /** Drawn on a filled ring inside dotted contours. */
  icon?: IconName
  /** Replaces the icon's drawing. */
  illustration?: ReactNode
  title: string
  message?: string
  children?: ReactNode
}

/** Centres itself in the free height. The action belongs in the screen's footer. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {illustration ??
          (icon && (
            <Contour size={220} ringCount={5} innerRatio={0.48} variant="dotted">
              <RingBlob size={88} icon={icon} />
            </Contour>
          ))}
      </View>
      <Text variant="titleLg" align="center" isHeading>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.xs,
    paddingVertical: theme.space.md,
  },
  illustration: { marginBottom: theme.space.xs },
}))
