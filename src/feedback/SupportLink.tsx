import { useLingui } from '@lingui/react/macro'
import { type ComponentProps, type ReactElement, useState } from 'react'
import { Button, CrisisCard, Sheet, TextLink } from '@/ui'

/** Opens the fixed support message and its helplines. */
export function SupportLink(
  props: Pick<ComponentProps<typeof TextLink>, 'label' | 'size'>,
): ReactElement {
  const { t } = useLingui()
  const [isOpen, setIsOpen] = useState(false)
  const closeSheet = (): void => setIsOpen(false)
  return (
    <>
      <TextLink {...props} leadingIcon="life-buoy" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        actions={<Button variant="text" label={t`Close`} onPress={closeSheet} />}
      >
        <CrisisCard />
      </Sheet>
    </>
  )
}
