import {
  formatMinutes,
  formatMoney,
  knownFacts,
  LAST_NOTICE,
  noticeName,
  type Invoice,
  type Letter,
} from '@detention/core';

function wording({ amountCents, billableMin, loadNo, date, replacesDate }: Invoice, notice: number): string[] {
  const amount = formatMoney(amountCents);
  if (notice === 1) {
    const replaces = replacesDate ? ` It replaces our invoice of ${replacesDate}.` : '';
    return [
      `Attached is our detention invoice for load ${loadNo}: ${amount} for ${formatMinutes(billableMin)} beyond free time.${replaces}`,
      'The invoice shows the recorded times and how the amount is worked out. Please reply to confirm it, or to ask for anything else that you need.',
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
  const subject = `${replacesDate ? 'Updated detention' : 'Detention'} invoice ${number} for load ${loadNo}: ${formatMoney(amountCents)}`;
  return {
    // Threading by subject (RFC 5256) skips "Re:" and a leading tag in brackets.
    subject: notice === 1 ? subject : `Re: [${noticeName(notice)}] ${subject}`,
    paragraphs: wording(invoice, notice),
    facts: knownFacts([
      ['Invoice', number],
      ['Carrier', [carrier.name, carrier.mcNumber].filter(Boolean).join(', ')],
      ['Load', loadNo],
      ['Rate confirmation', rateConNo],
      [stopType, `${facility.name}, ${facility.place}, on ${stopDate}`],
      ['Amount due', formatMoney(amountCents)],
    ]),
  };
}
