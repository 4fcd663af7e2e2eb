import { useLingui } from '@lingui/react/macro'
import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import type { RouteProps } from '@/routes'
import { Divider, ListRow, Screen, Sheet, space, Text } from '@/ui'
import licences from '../data/licences.json'
import { SettingsSection } from './SettingsSection'

type PackageLicence = (typeof licences.packages)[number]

function Credits(): ReactElement {
  const { t } = useLingui()
  return (
    <View style={styles.credits}>
      <SettingsSection title={t`Books and mentors`}>
        <Text variant="bodySm" color="secondary">
          {t`Titles belong to their authors and publishers, who are not affiliated with Heartwood. Tasks are written with AI and are not quotations. Mentors are AI interpretations, not the real people.`}
        </Text>
      </SettingsSection>
      <SettingsSection title={t`Book search`}>
        <Text variant="bodySm" color="secondary">
          {t`The list of other titles is an edited selection from goodbooks-10k by Zygmunt Zając, with additions, under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0).`}
        </Text>
      </SettingsSection>
      <SettingsSection title={t`Type and icons`}>
        <Text variant="bodySm" color="secondary">
          {t`Fraunces is by Undercase Type and Figtree by Erik Kennedy, under the SIL Open Font License. Feather icons are by Cole Bemis, under the MIT License.`}
        </Text>
      </SettingsSection>
      <SettingsSection title={t`Open-source software`}>
        <Divider />
      </SettingsSection>
    </View>
  )
}

export function LicencesScreen({ navigation }: RouteProps<'Licences'>): ReactElement {
  const { t } = useLingui()
  const insets = useSafeAreaInsets()
  const [openPackage, setOpenPackage] = useState<PackageLicence | null>(null)

  return (
    <Screen
      navigationBar={{ title: t`Licences and credits`, onBack: navigation.goBack }}
      isScrollable={false}
      hasGutter={false}
    >
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            description={item.licence}
            onPress={() => setOpenPackage(item)}
          />
        )}
        ListHeaderComponent={Credits}
        ItemSeparatorComponent={() => <Divider />}
        contentContainerStyle={{
          paddingHorizontal: space.screenGutter,
          paddingBottom: insets.bottom + space.md,
        }}
      />
      <Sheet
        isOpen={openPackage !== null}
        onClose={() => setOpenPackage(null)}
        title={openPackage?.name}
      >
        <Text variant="bodySm" color="secondary">
          {openPackage && licences.texts[openPackage.textIndex]}
        </Text>
      </Sheet>
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  credits: { gap: theme.space.xl, paddingTop: theme.space.xs },
}))
