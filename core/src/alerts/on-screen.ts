import { alertSubject, isPrompt, type Alert } from './ids';

/**
 * What stays up once `arrival` has come, where there is room for few. The last is the one in view.
 * A stop keeps only its newest reminder, and a prompt stays in view until it is answered.
 */
export function withArrival(shown: readonly Alert[], arrival: Alert): Alert[] {
  const stopId = alertSubject(arrival.id)?.stopId;
  const isReplaced = ({ id }: Alert): boolean =>
    alertSubject(id)?.stopId === stopId && isPrompt(id) === isPrompt(arrival.id);
  const all = [...shown.filter((alert) => !isReplaced(alert)), arrival];
  return [...all.filter(({ id }) => !isPrompt(id)), ...all.filter(({ id }) => isPrompt(id))];
}
