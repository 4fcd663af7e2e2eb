import '@/ui/configureStyleSheet'
import '@/intl/pluralPolyfill'
import { registerRootComponent } from 'expo'
import { DevApp } from './app/DevApp'

registerRootComponent(DevApp)
