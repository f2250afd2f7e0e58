import { formatCoordinates, isNearState, parseCoordinates, US_STATES, type Position } from '@detention/core';
import { z } from 'zod';
import { confirm } from '@/components/ui/Dialog';

export const typedPinSchema = z.string().transform((text, context) => {
  const pin = text.trim() === '' ? null : parseCoordinates(text);
  if (!pin || 'lat' in pin) return pin;
  context.addIssue(pin.message);
  return z.NEVER;
});

/** Asks about a pin far outside its facility's state. False if the driver goes back. */
export async function confirmPin(pin: Position | null, state: string): Promise<boolean> {
  if (!pin || isNearState(pin, state)) return true;
  return confirm({
    title: `That pin is far outside ${US_STATES[state]?.name}`,
    message: `Your stamps would be measured from ${formatCoordinates(pin)}. Check the pin and the state.`,
    label: 'Save it anyway',
    kind: 'secondary',
    dismiss: 'Go back',
    dismissFirst: true,
  });
}
