import { i18n, type MessageDescriptor } from '@lingui/core'
import { msg } from '@lingui/core/macro'
import { AppError, type ErrorCode } from '@domain/errors'

const UNEXPECTED_ERROR_MESSAGE = msg`Something went wrong. Everything you saved is safe. Please try again.`

const ERROR_MESSAGES: Record<ErrorCode, MessageDescriptor> = {
  offline: msg`You’re offline. Everything you saved is safe on this phone. Try again when you’re connected.`,
  timeout: msg`That took too long. Everything you saved is safe. Please try again.`,
  unavailable: msg`We can’t reach Heartwood just now. Everything you saved is safe. Try again in a moment.`,
  unauthenticated: msg`We couldn’t confirm it’s you. Your notes are safe on this phone. See Account in Settings for what to do.`,
  'account-deleted': msg`This account has been deleted. You can start fresh whenever you like.`,

  'invalid-input': msg`Something there doesn’t look right. Check it and try again.`,
  'text-too-long': msg`That’s a little too long. Your words are still here, so trim them and try again.`,
  'not-found': msg`That’s no longer here. It may have been removed on another device. Go back to see the latest.`,
  'invalid-date': msg`Your phone’s date looks wrong. Check its date and time settings, then try again.`,

  'task-hidden': msg`This task isn’t ready yet. It will appear on Today when its morning comes.`,
  'note-required': msg`Write a few words of your own first. One line is enough.`,
  'note-changed': msg`This note was changed on another device, so it wasn’t deleted. The latest is in your Journal.`,
  'chapter-locked': msg`This chapter can’t open yet. Open the one before it first, or resume the book if you stopped it.`,
  'chapter-limit-free': msg`You’ve opened today’s chapter. The next one will be waiting tomorrow.`,
  'chapter-limit-paid': msg`That’s all the chapters for today. The next one will be waiting tomorrow.`,
  'book-limit': msg`The free plan holds one book at a time. Finish or stop your current book, or subscribe to add another.`,
  'day-sealed': msg`This day is already sealed. Your next tasks arrive in the morning.`,
  'day-incomplete': msg`Finish one task first, then you can seal the day.`,
  'rescue-unavailable': msg`This day can’t be rescued. Your points and notes are safe, and sealing today keeps you growing.`,
  'practice-limit': msg`Manifest holds five practices. Remove one to make room for this.`,

  'consent-required': msg`This uses AI, so we need your permission first. Nothing has been sent to it.`,
  'ai-replies-off': msg`AI replies are off. Turn them on in Settings to hear from your mentor.`,
  'mentor-locked': msg`You haven’t met this mentor yet. See Stats for what unlocks them.`,
  'chat-limit': msg`That’s all of today’s messages. Your mentor still replies to notes, and chat opens again tomorrow.`,
  'chat-needs-task': msg`Finish one task today to chat with your mentor.`,
  'generation-limit': msg`That’s as much as we can write for you today. Everything you have is safe. Try again tomorrow.`,
  'generation-in-progress': msg`We’re still writing this. Give it a moment, then try again.`,
  'generation-failed': msg`We couldn’t finish writing this. Everything you entered is safe. Please try again.`,
  'model-not-configured': msg`Heartwood can’t write plans or replies just now. Everything you saved is safe. Try again later.`,
  'book-unknown': msg`We don’t know this book well enough to do it justice. Check the title, or choose another.`,
  'book-unsuitable': msg`We can’t turn this book into daily tasks that suit you. Try another one.`,

  'sign-in-failed': msg`Sign-in didn’t finish. Your progress is safe on this phone. Please try again.`,
  'credential-in-use': msg`That sign-in already has a Heartwood account. Switch to it, or use a different sign-in.`,
  'purchase-failed': msg`The purchase didn’t go through. Try again, or choose Restore if you were charged.`,
  'purchase-invalid': msg`We couldn’t confirm that purchase with the store. If you were charged, choose Restore in a moment.`,
  'purchase-in-use': msg`That subscription belongs to another Heartwood account. Sign in to that account to use it.`,
}

/** Returns a sentence for the user. It never includes `error.message`. */
export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this version of the app does not know.
  const message = error instanceof AppError ? ERROR_MESSAGES[error.code] : undefined
  return i18n._(message ?? UNEXPECTED_ERROR_MESSAGE)
}
