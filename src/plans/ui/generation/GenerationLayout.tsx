import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Screen, space, Text, useAnnouncement } from '@/ui'
import type { Book } from '@domain/books'
import { GenerationRings } from './GenerationRings'

/** The approximate height of everything but the rings. */
const RESERVED_HEIGHT = 470
const MIN_RINGS_SIZE = 140

interface GenerationLayoutProps {
  book: Book
  /** From 0 to 1. */
  progress?: number
  isStopped?: boolean
  title: string
  message?: string
  footer: ReactNode
  children?: ReactNode
}

/** The screen of a running or failed generation. */
export function GenerationLayout({
  book,
  progress = 0,
  isStopped = false,
  title,
  message,
  footer,
  children,
}: GenerationLayoutProps): ReactElement {
  const navigation = useNavigation()
  const { width, height } = useWindowDimensions()
  const size = Math.max(Math.min(width - space.xxxl, height - RESERVED_HEIGHT), MIN_RINGS_SIZE)
  useAnnouncement(title)

  return (
    <Screen
      navigationBar={{ onClose: navigation.goBack }}
      contentStyle={styles.content}
      footer={footer}
    >
      <View style={styles.rings}>
        <GenerationRings book={book} size={size} progress={progress} isStopped={isStopped} />
      </View>
      <Text variant="displayMd" align="center" isHeading style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { alignItems: 'center', gap: theme.space.sm },
  rings: { marginHorizontal: -theme.space.screenGutter },
  title: { maxWidth: 300 },
}))
