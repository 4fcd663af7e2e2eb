export * from './OfflineNotice'
export * from './useErrorToast'
export * from './useRejectionToast'
