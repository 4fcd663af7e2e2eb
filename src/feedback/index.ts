export * from './OfflineNotice'
export * from './SupportLink'
export * from './useErrorToast'
export * from './useRejectionToast'
