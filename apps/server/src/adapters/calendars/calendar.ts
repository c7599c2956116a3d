export type CalendarProviderName = 'google' | 'microsoft';

/** Plain JSON, to be stored encrypted. */
export interface CalendarTokens {
  accessToken: string;
  refreshToken: string;
  /** Milliseconds since the epoch. */
  expiresAt: number;
}

/** One member's calendar. A call that refreshes the tokens replaces `tokens` and awaits `saveTokens`. */
export interface CalendarConnection {
  tokens: CalendarTokens;
  saveTokens(tokens: CalendarTokens): Promise<void>;
}

/** The end is exclusive. */
export interface Period {
  start: Date;
  end: Date;
}

export interface ZonedPeriod extends Period {
  timeZone: string;
}

/** All text is plain text. */
export interface CalendarEvent extends ZonedPeriod {
  title: string;
  description: string;
  location: string | null;
}

/** Both halves of connecting take the same values. `newCodeVerifier` makes the PKCE secret. */
export interface ConnectionAttempt {
  redirectUri: string;
  codeVerifier: string;
}

/** Every call that fails throws a `CalendarFailure`. Retrying is the caller's job. */
export interface CalendarProvider {
  simulated: boolean;
  authorisationUrl(attempt: ConnectionAttempt & { state: string }): string;
  exchangeCode(attempt: ConnectionAttempt & { code: string }): Promise<CalendarTokens>;
  refresh(tokens: CalendarTokens): Promise<CalendarTokens>;
  /** Sorted, merged and cut to the range, whose zone is the member's. A failed lookup always throws. */
  busyPeriods(connection: CalendarConnection, range: ZonedPeriod): Promise<Period[]>;
  /** Gives the event's id. Repeating a key adds nothing; booking again after a deletion needs a new key. */
  createEvent(connection: CalendarConnection, key: string, event: CalendarEvent): Promise<string>;
  /** 'gone' when the event has been deleted from the calendar. */
  changeEvent(
    connection: CalendarConnection,
    eventId: string,
    event: CalendarEvent,
  ): Promise<'changed' | 'gone'>;
  /** An event that is already gone counts as deleted. */
  deleteEvent(connection: CalendarConnection, eventId: string): Promise<void>;
  /** Gives up the grant, where the provider has a way to. The caller then forgets the tokens. */
  disconnect(tokens: CalendarTokens): Promise<void>;
}

/** reconnect: the member must connect again. temporary: retry later. refused: a retry won't help. */
export type CalendarFailureKind = 'reconnect' | 'temporary' | 'refused';

export class CalendarFailure extends Error {
  constructor(
    readonly kind: CalendarFailureKind,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}
