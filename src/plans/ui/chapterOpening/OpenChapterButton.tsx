import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { Button } from '@/ui'
import type { Chapter } from '@domain/records'
import { ChapterOpeningSheet } from './ChapterOpeningSheet'
import { useChapterOpening } from './useChapterOpening'

interface OpenChapterButtonProps {
  chapter: Chapter
  variant?: 'primary' | 'text'
}

/** Opens `chapter` within the chapter allowance, then shows Today. */
export function OpenChapterButton({ chapter, variant }: OpenChapterButtonProps): ReactElement {
  const { t } = useLingui()
  const opening = useChapterOpening()
  const { order } = chapter
  return (
    <>
      <Button
        variant={variant}
        label={t`Open chapter ${order}`}
        isLoading={opening.isPending}
        onPress={() => opening.request(chapter)}
      />
      <ChapterOpeningSheet opening={opening} />
    </>
  )
}
