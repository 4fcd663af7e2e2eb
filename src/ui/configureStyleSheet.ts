// Entry points import this file first: `StyleSheet.create` needs the themes to be registered.
import { StyleSheet } from 'react-native-unistyles'
import { themes, type Theme } from './theme/themes'

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme
    evening: Theme
    dark: Theme
  }
}

StyleSheet.configure({ themes, settings: { initialTheme: 'light' } })
