import type { StopDetail, StopState } from '@detention/core';
import type { TagProps } from '@/components/ui/Tag';

export const STOP_TYPE_LABELS = { pickup: 'Pickup', delivery: 'Delivery' } as const;

export const STATE_TAGS: Record<StopState, TagProps> = {
  planned: { label: 'Planned', tone: 'neutral' },
  arrived: { label: 'On site', tone: 'amber' },
  docked: { label: 'In the dock', tone: 'amber' },
  completed: { label: 'Completed', tone: 'amber' },
  departed: { label: 'Departed', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function joinWords(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function facilityName({ facility }: StopDetail): string {
  return facility?.name ?? 'Facility not chosen';
}

export function loadLabel({ stop }: StopDetail): string {
  return stop.loadNo && `Load ${stop.loadNo}`;
}

/** "Joliet Cold Storage · Load 48213" */
export function stopSubtitle(detail: StopDetail): string {
  return joinWords(facilityName(detail), loadLabel(detail));
}
