export * from './ui/PaywallScreen'
export * from './ui/EntitlementRefresher'
export * from './ui/FullAccessNotice'
