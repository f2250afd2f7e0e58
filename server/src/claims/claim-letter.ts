import {
  formatMinutes,
  formatMoney,
  invoiceWording,
  knownFacts,
  labelledAuthority,
  LAST_NOTICE,
  noticeName,
  STAMP_LABELS,
  type Invoice,
  type Letter,
} from '@detention/core';

/** A leased-on driver writes to their own carrier, and asks it for no payment. */
function recordWording({ amountCents, loadNo, date, replacesDate }: Invoice, notice: number): string[] {
  const record = `detention record for load ${loadNo}, which comes to ${formatMoney(amountCents)}`;
  if (notice === 1) {
    const replaces = replacesDate ? ` It replaces my record of ${replacesDate}.` : '';
    return [
      `Attached is my ${record}.${replaces}`,
      'It shows the recorded times, for you to bill the broker from. Please reply if you need anything else.',
    ];
  }
  return [`On ${date} I sent my ${record}. A copy is attached.`, 'Please let me know where it stands with the broker.'];
}

function wording(
  { amountCents, isAgreed, billableMin, loadNo, date, replacesDate }: Invoice,
  notice: number,
): string[] {
  const amount = formatMoney(amountCents);
  if (notice === 1) {
    const replaces = replacesDate ? ` It replaces our invoice of ${replacesDate}.` : '';
    const basis = isAgreed ? 'as agreed' : `for ${formatMinutes(billableMin)} beyond free time`;
    return [
      `Attached is our detention invoice for load ${loadNo}: ${amount} ${basis}.${replaces}`,
      'The invoice shows the recorded times and how the amount is worked out. Please reply with a revised rate confirmation that includes it, or ask for anything else that you need.',
    ];
  }
  const request =
    notice === LAST_NOTICE
      ? 'This is our last notice. Please reply with a payment date, or with the reason if the claim is denied.'
      : 'Please reply with a payment date, or tell us what is missing.';
  return [
    `${noticeName(notice)}: our detention invoice of ${date} for load ${loadNo}, ${amount}, is still open. A copy is attached.`,
    `${request} If you have already paid, please disregard this message.`,
  ];
}

export function claimLetter(invoice: Invoice, notice: number): Letter {
  const { number, loadNo, rateConNo, amountCents, facility, stopType, stopDate, carrier, replacesDate } = invoice;
  const { title, amountLabel } = invoiceWording(invoice);
  const stamp = (label: string): string | null => {
    const { time, flags = [] } = invoice.stamps.find((each) => each.label === label) ?? {};
    return time ? [time, ...flags.map((flag) => `(${flag})`)].join(' ') : null;
  };
  const subject = `${replacesDate ? `Updated ${title.toLowerCase()}` : title} ${number} for load ${loadNo}: ${formatMoney(amountCents)}`;
  return {
    // Threading by subject (RFC 5256) skips "Re:" and a leading tag in brackets.
    subject: notice === 1 ? subject : `Re: [${noticeName(notice)}] ${subject}`,
    paragraphs: (invoice.isRecord ? recordWording : wording)(invoice, notice),
    facts: knownFacts([
      [invoice.isRecord ? 'Record' : 'Invoice', number],
      ['Carrier', [carrier.name, labelledAuthority(carrier.mcNumber)].filter(Boolean).join(', ')],
      ['Load', loadNo],
      ['Rate confirmation', rateConNo],
      [stopType, `${facility.name}, ${facility.place}, on ${stopDate}`],
      ['Appointment', invoice.appointment],
      ['In', stamp(STAMP_LABELS.arrived)],
      ['Out', stamp(STAMP_LABELS.departed)],
      [amountLabel, formatMoney(amountCents)],
      ['Remit to', carrier.remitTo.join(', ')],
    ]),
  };
}
