const REMINDER_KINDS = [
  'appointmentSoon',
  'appointment',
  'onSite',
  'noticeDue',
  'freeTimeOver',
  'hourlyTotal',
  'stillOpen',
  'toInvoice',
  'invoiceDeadline',
] as const;
const PROMPT_KINDS = ['logArrived', 'logDeparted'] as const;
const ALERT_KINDS = [...REMINDER_KINDS, ...PROMPT_KINDS, 'proEnding'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type PromptKind = (typeof PROMPT_KINDS)[number];
export type AlertKind = (typeof ALERT_KINDS)[number];

/** One notification. Its text is fixed once scheduled, so it gives clock times and never "in 30 minutes". */
export interface Alert {
  id: string;
  atMs: number;
  title: string;
  body: string;
}

export interface AlertSubject {
  kind: AlertKind;
  stopId: string;
}

/** The same alert always has the same id, so scheduling it again replaces it. */
export function alertId(kind: AlertKind, stopId: string, hour?: number): string {
  return hour === undefined ? `${kind}:${stopId}` : `${kind}:${stopId}:${hour}`;
}

/** Null for a notification that is not one of ours. */
export function alertSubject(id: string): AlertSubject | null {
  const [name, stopId] = id.split(':');
  const kind = ALERT_KINDS.find((known) => known === name);
  return kind && stopId ? { kind, stopId } : null;
}

/** A prompt asks for a stamp. Every other alert only informs. */
export function isPrompt(id: string): boolean {
  const kind = alertSubject(id)?.kind;
  return PROMPT_KINDS.some((prompt) => prompt === kind);
}
