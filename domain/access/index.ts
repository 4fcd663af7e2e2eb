export * from './bookLimit'
export * from './chapterAllowance'
export * from './chatAllowance'
export * from './paidAccess'
