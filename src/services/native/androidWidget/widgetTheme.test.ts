import { colorTokens } from '@/ui/theme/colorTokens'
import colors from '../../../../assets/widget/colors.json'

test.each(Object.entries(colors))('when a widget uses %s, it equals the token', (name, color) => {
  const [, group, initial, rest] = /^([a-z]+)([A-Z])(\w+)$/.exec(name)
  const getToken = (themeName) => colorTokens[themeName][group][initial.toLowerCase() + rest]

  expect(color).toEqual({ light: getToken('light'), dark: getToken('dark') })
})
