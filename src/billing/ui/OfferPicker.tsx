import { useLingui } from '@lingui/react/macro'
import { monthsInYear } from 'date-fns/constants'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatCurrency } from '@/intl'
import type { Offer } from '@/services'
import { Pressable, SelectionMark, Spinner, Text } from '@/ui'
import type { BillingPlan } from '@domain/records'

const OFFER_HEIGHT = 94

interface OfferPickerProps {
  /** Undefined while the store's prices load. */
  offers: Offer[] | undefined
  selectedPlan: BillingPlan | undefined
  isDisabled: boolean
  onSelect(plan: BillingPlan): void
}

export function OfferPicker({
  offers,
  selectedPlan,
  isDisabled,
  onSelect,
}: OfferPickerProps): ReactElement {
  const { t } = useLingui()
  if (!offers) {
    return (
      <View style={styles.loading}>
        <Spinner size={20} color="secondary" />
        <Text variant="bodySm" color="secondary">{t`Asking the store for prices`}</Text>
      </View>
    )
  }

  return (
    <View role="radiogroup" aria-label={t`Billing period`} style={styles.offers}>
      {offers.map(({ plan, displayPrice, price, currencyCode }) => {
        const isSelected = plan === selectedPlan
        const monthlyPrice = formatCurrency(price / monthsInYear, currencyCode)
        return (
          <Pressable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            haptic="selection"
            pressedOpacity={0.8}
            onPress={() => onSelect(plan)}
            style={styles.offer(isSelected)}
          >
            <View style={styles.offerHeading}>
              <Text variant="labelMd">{plan === 'yearly' ? t`Yearly` : t`Monthly`}</Text>
              <SelectionMark kind="radio" isSelected={isSelected} />
            </View>
            <Text variant="titleLg">{displayPrice}</Text>
            <Text variant="caption" color="secondary">
              {plan === 'yearly' ? t`${monthlyPrice} a month` : t`Billed each month`}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.xs,
    minHeight: OFFER_HEIGHT,
    borderRadius: theme.cornerRadius.lg,
    backgroundColor: theme.color.surface.sunken,
  },
  // An offer is as wide as its text needs, so enlarged text stacks the two.
  offers: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.xs },
  offer: (isSelected: boolean) => {
    const borderWidth = isSelected ? theme.strokeWidth.control : theme.strokeWidth.divider
    return {
      flexGrow: 1,
      minWidth: '48%',
      maxWidth: '100%',
      minHeight: OFFER_HEIGHT,
      paddingVertical: theme.space.sm - borderWidth,
      paddingLeft: theme.space.md - borderWidth,
      paddingRight: theme.space.sm - borderWidth,
      borderWidth,
      borderRadius: theme.cornerRadius.lg,
      borderColor: isSelected ? theme.color.control.accent : theme.color.stroke.divider,
      backgroundColor: isSelected ? theme.color.surface.accent : theme.color.surface.raised,
    }
  },
  offerHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.space.xs,
  },
}))
