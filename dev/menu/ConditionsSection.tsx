import type { ReactElement } from 'react'
import { updateControls, useControls } from '../app/controlsStore'
import { THEME_NAMES } from '../app/devControls'
import { SIGN_IN_MODES, TEST_LOGINS } from '../fakes/createFakeIdentityProvider'
import { MODEL_MODES } from '../functions/devProtocol'
import { ChoiceRow } from './ChoiceRow'
import { MenuSection } from './MenuSection'

export function ConditionsSection(): ReactElement {
  const controls = useControls()

  return (
    <MenuSection title="Conditions">
      <ChoiceRow
        label="Connection"
        values={['online', 'offline']}
        selectedValue={controls.isConnected ? 'online' : 'offline'}
        onSelect={(state) => updateControls({ isConnected: state === 'online' })}
      />
      <ChoiceRow
        label="Model"
        values={MODEL_MODES}
        selectedValue={controls.modelMode}
        onSelect={(modelMode) => updateControls({ modelMode })}
      />
      <ChoiceRow
        label="Sign-in"
        values={SIGN_IN_MODES}
        selectedValue={controls.signInMode}
        onSelect={(signInMode) => updateControls({ signInMode })}
      />
      <ChoiceRow<string>
        label="Test login"
        values={TEST_LOGINS}
        selectedValue={controls.testLogin}
        onSelect={(testLogin) => updateControls({ testLogin })}
      />
      <ChoiceRow
        label="Theme"
        values={[null, ...THEME_NAMES]}
        selectedValue={controls.themeOverride}
        onSelect={(themeOverride) => updateControls({ themeOverride })}
      />
    </MenuSection>
  )
}
