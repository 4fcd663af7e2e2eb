export * from './ReservationLedger'
export * from './commitReserved'
