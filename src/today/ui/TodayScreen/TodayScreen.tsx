import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { FullAccessNotice } from '@/billing'
import { OfflineNotice } from '@/feedback'
import { OpenChapterButton } from '@/plans'
import { ReminderOfferSheet } from '@/reminders'
import { useSession } from '@/session'
import { StreakCarePanel } from '@/streak'
import { Button, Screen } from '@/ui'
import { type Today, todayQuery } from '../../operations/getToday'
import { AllDoneView } from './AllDoneView'
import { EarlierTasks } from './EarlierTasks'
import { HistoryNotice } from './HistoryNotice'
import { MorningBannerPanel } from './MorningBannerPanel'
import { NextChapterView } from './NextChapterView'
import { NoBookActions, NoBookView } from './NoBookView'
import { OpenTasksView } from './OpenTasksView'
import { SealedView } from './SealedView'
import { TodayHeader } from './TodayHeader'

function SealDayButton({ today }: { today: Today }): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  return (
    <Button
      label={t`Seal Day`}
      isDisabled={!today.canSeal}
      disabledHint={t`after one task`}
      onPress={() => navigation.navigate('SealDay', { date: today.agenda.day.date })}
    />
  )
}

interface TodayLayout {
  body: ReactNode
  footer?: ReactNode
}

function getLayout(today: Today): TodayLayout {
  const { day, sections, openTasks, completedTasks, earlierTaskIds, nextChapters } = today.agenda
  if (day.sealed) return { body: <SealedView today={today} /> }

  const [next] = nextChapters
  const sealButton = <SealDayButton today={today} />
  const banner = today.banner && <MorningBannerPanel banner={today.banner} />
  const earlierTasks = <EarlierTasks taskIds={earlierTaskIds} />

  const hasOpenTasks = openTasks.length > 0
  // Skipped tasks stay in view, because doing one may be the only way to seal the day.
  const hasOnlySkippedTasks =
    today.hasActiveBook && sections.length > 0 && !hasOpenTasks && completedTasks.length === 0

  if (hasOpenTasks || hasOnlySkippedTasks || completedTasks.length > 0) {
    const hasTaskCards = hasOpenTasks || hasOnlySkippedTasks
    const isChapterOffered =
      day.chapterIds.length === 0 || (hasOnlySkippedTasks && today.canOpenChapter)
    return {
      body: (
        <>
          {hasTaskCards && banner}
          {hasTaskCards ? <OpenTasksView sections={sections} /> : <AllDoneView today={today} />}
          {earlierTasks}
          {isChapterOffered && next && <OpenChapterButton chapter={next.chapter} variant="text" />}
        </>
      ),
      footer: sealButton,
    }
  }

  if (next) {
    return {
      body: (
        <>
          {banner}
          <NextChapterView {...next} canOpen={today.canOpenChapter} />
          {earlierTasks}
        </>
      ),
      footer: (
        <>
          {today.canSeal && sealButton}
          <OpenChapterButton chapter={next.chapter} variant={today.canSeal ? 'text' : 'primary'} />
        </>
      ),
    }
  }

  return {
    body: (
      <>
        <NoBookView plan={today.latestPlan} />
        {banner}
      </>
    ),
    footer: (
      <>
        {today.canSeal && sealButton}
        <NoBookActions plan={today.latestPlan} canSeal={today.canSeal} />
      </>
    ),
  }
}

/** Changes when the page's content is replaced, which then starts at its top. */
function getContentKey({ agenda: { day, openTasks } }: Today): string {
  return [day.date, day.sealed, openTasks.length > 0].join()
}

export function TodayScreen(): ReactElement {
  const { data: today } = useQuery(todayQuery(useSession()))
  if (!today) return <Screen isTab />

  const { body, footer } = getLayout(today)
  // Nothing is offered beside or over the support message.
  const allowsOffers = today.sealResponse.status !== 'crisis'
  return (
    <>
      <Screen key={getContentKey(today)} isTab contentStyle={styles.content} footer={footer}>
        <TodayHeader today={today} />
        <OfflineNotice />
        <HistoryNotice />
        <StreakCarePanel summary={today.streak} />
        {allowsOffers && <FullAccessNotice />}
        {body}
      </Screen>
      {allowsOffers && <ReminderOfferSheet />}
    </>
  )
}

const styles = StyleSheet.create((theme) => ({ content: { gap: theme.space.md } }))
