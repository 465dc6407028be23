export interface CalendarEvent {
  title: string;
  start: Date;
  end: Date;
  place: string;
  note: string;
}

export interface Calendar {
  /**
   * Updates the event `eventId` if it still exists, and otherwise adds one. Gives the event's id.
   * May throw `PermissionDenied`.
   */
  save(event: CalendarEvent, eventId: string | null): Promise<string>;
  /** Does nothing if the event is already gone. May throw `PermissionDenied`. */
  remove(eventId: string): Promise<void>;
}
