import '@/ui/configureStyleSheet'
import '@/intl/pluralPolyfill'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from '@/App'
import { registerAndroidWidget } from '@/services/native/androidWidget'
import { createProductionServices } from '@/services/native/createProductionServices'
import { readBuildConfiguration } from '@/services/native/readBuildConfiguration'
import { createCrashReporter } from '@/telemetry'

const buildConfiguration = readBuildConfiguration()
const crashReporter = createCrashReporter(buildConfiguration.SENTRY_DSN)
const services = createProductionServices(buildConfiguration, crashReporter)

registerAndroidWidget()
registerRootComponent(() => createElement(App, { services }))
