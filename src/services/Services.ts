import type { ComponentType } from 'react'
import type { Clock } from '@domain/calendar'
import type { Authentication, IdentityProvider } from './Authentication'
import type { Backend } from './Backend'
import type { Billing } from './Billing'
import type { Reminders } from './Reminders'
import type { SqlStorage } from './SqlDriver'

export type Unsubscribe = () => void

export interface Configuration {
  /** The name of the operator's model provider, shown when asking for consent. */
  aiProviderName: string
  termsUrl: string
  privacyUrl: string
  /** The store's page for managing subscriptions. */
  subscriptionsUrl: string
}

export interface DeviceClock extends Clock {
  getTimeZone(): string
  /** Calls `listener` whenever the minute or the zone may have changed. */
  subscribe(listener: () => void): Unsubscribe
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface Tilt {
  /** `x` and `y` range from -1 to 1. */
  subscribe(listener: (tilt: { x: number; y: number }) => void): Unsubscribe
}

export interface TimePickerProps {
  /** `HH:mm`. */
  time: string
  onChange(time: string): void
  /** Android shows a dialog, and calls this when it closes. */
  onDismiss(): void
}

export interface Sharing {
  shareMarkdown(fileName: string, text: string): Promise<void>
}

export interface Links {
  openUrl(url: string): Promise<void>
  openSystemSettings(): Promise<void>
  /** The deep link or notification link that launched the app. */
  getInitialUrl(): Promise<string | null>
  subscribe(listener: (url: string) => void): Unsubscribe
}

export interface WidgetStorage {
  /** Stores the timeline as JSON, or removes it, and redraws the widgets. */
  writeTimeline(timelineJson: string | null): Promise<void>
  /** Returns the queued taps, each as JSON. */
  readTaps(): Promise<string[]>
  removeTaps(taps: string[]): Promise<void>
}

export interface CrashReporter {
  /** Reports the error's type and stack. Its message is dropped, as it may hold user text. */
  reportError(error: unknown): void
}

/** Everything that touches the device or the network. An entry point builds it once. */
export interface Services {
  authentication: Authentication
  backend: Backend
  billing: Billing
  clock: DeviceClock
  configuration: Configuration
  connectivity: Connectivity
  crashReporter: CrashReporter
  /** Returns a random UUID. */
  createId: () => string
  identityProvider: IdentityProvider
  keyValueStorage: KeyValueStorage
  links: Links
  reminders: Reminders
  sharing: Sharing
  sqlStorage: SqlStorage
  tilt: Tilt
  TimePicker: ComponentType<TimePickerProps>
  widgetStorage: WidgetStorage
}
