export { androidWidgetStorage, registerAndroidWidget } from './registerAndroidWidget'
