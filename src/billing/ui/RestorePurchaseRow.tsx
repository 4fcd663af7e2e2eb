import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ListRow, Notice, Spinner } from '@/ui'
import { useRestorePurchase } from './useRestorePurchase'

export function RestorePurchaseRow(): ReactElement {
  const { t } = useLingui()
  const { isPending, result, start } = useRestorePurchase()
  return (
    <>
      <ListRow
        icon="rotate-ccw"
        title={t`Restore purchase`}
        trailing={isPending ? <Spinner size={20} color="secondary" /> : undefined}
        isDisabled={isPending}
        onPress={start}
      />
      {result && (
        <View style={styles.result}>
          <Notice {...result} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create((theme) => ({ result: { paddingBottom: theme.space.sm } }))
