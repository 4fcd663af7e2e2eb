export interface Clock {
  now(): Date
}

/** An instant and the IANA zone in which the user experiences it. */
export interface Moment {
  timestamp: Date
  timeZone: string
}
