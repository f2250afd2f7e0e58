import { finalDetention } from '../detention/detention';
import { detentionLines } from '../detention/lines';
import { stampKindSchema, type StopDetail } from '../models';
import { stopTimeZone } from '../places/time-zone';
import { STAMP_LABELS, standingStamps } from '../stamps/standing';
import { formatDateTime, formatMoney } from '../text/format';
import { formatAppointment } from '../time/appointment';
import { stampFlags } from './invoice';

/** The stop as plain lines, to paste into a broker's own app. */
export function timesText(detail: StopDetail): string {
  const { stop, facility } = detail;
  const timeZone = stopTimeZone(detail);
  const standing = standingStamps(detail.stamps);
  const detention = finalDetention(detail);
  const appointment = formatAppointment(stop, timeZone);
  const stamps = stampKindSchema.options.flatMap((kind) => standing[kind] ?? []);
  const math = detention
    ? detentionLines(stop, detention, timeZone).filter(({ label }) => label !== STAMP_LABELS[detention.endedBy])
    : [];
  return [
    stop.loadNo && `Load: ${stop.loadNo}`,
    facility && `Facility: ${facility.name}, ${facility.city}, ${facility.state}`,
    appointment && `Appointment: ${appointment}`,
    ...stamps.map((stamp) =>
      [
        `${STAMP_LABELS[stamp.kind]}:`,
        formatDateTime(stamp.at, timeZone, { seconds: true }),
        ...stampFlags(stamp).map((flag) => `(${flag})`),
      ].join(' '),
    ),
    detention?.endedBy === 'completed' && 'The clock ends at Completed.',
    ...math.map(({ label, value }) => `${label}: ${value}`),
    detention && `Detention: ${formatMoney(detention.payCents)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
