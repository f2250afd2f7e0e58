import {
  formatDate,
  formatMinutes,
  formatMoney,
  invoiceWording,
  joinAddresses,
  knownFacts,
  labelledAuthority,
  LAST_NOTICE,
  noticeName,
  STAMP_LABELS,
  type DueMail,
  type Invoice,
  type Letter,
  type SentInvoice,
} from '@detention/core';

/** `amountCents` is what is still open, and the only amount that a mail names. */
export interface Occasion extends Pick<DueMail, 'notice' | 'to' | 'amountCents'>, Pick<SentInvoice, 'replaces'> {
  wasWithdrawn: boolean;
  timeZone: string;
}

/** The page says it where it holds for everyone. Otherwise the mail says for whom it holds. */
function replacements({ replacesDate, isRecord }: Invoice, { replaces, wasWithdrawn, timeZone }: Occasion): string {
  const earlier = isRecord ? 'my record' : 'our invoice';
  if (replacesDate) return ` It replaces ${earlier} of ${replacesDate}.`;
  const sentences = replaces.map(
    ({ to, issuedAt }) => ` For ${joinAddresses(to)}, it replaces ${earlier} of ${formatDate(issuedAt, timeZone)}.`,
  );
  return sentences.join('') + (wasWithdrawn ? ' Please disregard the earlier withdrawal: this one stands.' : '');
}

/** A leased-on driver writes to their own carrier, and asks it for no payment. */
function recordWording(invoice: Invoice, occasion: Occasion): string[] {
  const record = `detention record for load ${invoice.loadNo}, which comes to ${formatMoney(invoice.amountCents)}`;
  if (occasion.notice === 1) {
    return [
      `Attached is my ${record}.${replacements(invoice, occasion)}`,
      'It shows the recorded times, for you to bill the broker from. Please reply if you need anything else.',
    ];
  }
  return [
    `On ${invoice.date} I sent my ${record}. A copy is attached.`,
    'Please let me know where it stands with the broker.',
  ];
}

function wording(invoice: Invoice, occasion: Occasion): string[] {
  const { isAgreed, billableMin, loadNo, date } = invoice;
  const { notice, amountCents } = occasion;
  const amount = formatMoney(amountCents);
  const isPartPaid = amountCents < invoice.amountCents;
  const beforePayments = isPartPaid ? ' It shows the total before payments.' : '';
  if (notice === 1) {
    const basis = isAgreed ? 'as agreed' : `for ${formatMinutes(billableMin)} beyond free time`;
    const demand = isPartPaid ? `.${beforePayments} After them, ${amount} is open.` : `: ${amount} ${basis}.`;
    return [
      `Attached is our detention invoice for load ${loadNo}${demand}${replacements(invoice, occasion)}`,
      'The invoice shows the recorded times and how the amount is worked out. Please reply with a revised rate confirmation that includes it, or ask for anything else that you need.',
    ];
  }
  const ours = `our detention invoice of ${date} for load ${loadNo}`;
  const demand = isPartPaid ? `after what has been paid, ${amount} of ${ours} is` : `${ours}, ${amount}, is`;
  const request =
    notice === LAST_NOTICE
      ? 'This is our last notice. Please reply with a payment date, or with the reason if the claim is denied.'
      : 'Please reply with a payment date, or tell us what is missing.';
  return [
    `${noticeName(notice)}: ${demand} still open. A copy is attached.${beforePayments}`,
    `${request} If you have already paid, please disregard this message.`,
  ];
}

export function claimLetter(invoice: Invoice, occasion: Occasion): Letter {
  const { number, loadNo, rateConNo, facility, stopType, stopDate, carrier, replacesDate, isRecord } = invoice;
  const { notice } = occasion;
  const amount = formatMoney(isRecord ? invoice.amountCents : occasion.amountCents);
  const { title, amountLabel } = invoiceWording(invoice);
  const stamp = (label: string): string | null => {
    const { time, flags = [] } = invoice.stamps.find((each) => each.label === label) ?? {};
    return time ? [time, ...flags.map((flag) => `(${flag})`)].join(' ') : null;
  };
  const subject = `${replacesDate ? `Updated ${title.toLowerCase()}` : title} ${number} for load ${loadNo}: ${amount}`;
  return {
    // Threading by subject (RFC 5256) skips "Re:" and a leading tag in brackets.
    subject: notice === 1 ? subject : `Re: [${noticeName(notice)}] ${subject}`,
    paragraphs: (isRecord ? recordWording : wording)(invoice, occasion),
    facts: knownFacts([
      [isRecord ? 'Record' : 'Invoice', number],
      ['Carrier', [carrier.name, labelledAuthority(carrier.mcNumber)].filter(Boolean).join(', ')],
      ['Load', loadNo],
      ['Rate confirmation', rateConNo],
      [stopType, `${facility.name}, ${facility.place}, on ${stopDate}`],
      ['Appointment', invoice.appointment],
      ['In', stamp(STAMP_LABELS.arrived)],
      ['Completed, where the clock ends', invoice.endsAtCompleted ? stamp(STAMP_LABELS.completed) : null],
      ['Out', stamp(STAMP_LABELS.departed)],
      [amountLabel, amount],
      ['Remit to', carrier.remitTo.join(', ')],
    ]),
  };
}

export function withdrawalLetter(number: string, { loadNo, isRecord }: SentInvoice, carrier: string): Letter {
  const document = `detention ${isRecord ? 'record' : 'invoice'} ${number} for load ${loadNo}`;
  return {
    subject: `Withdrawn: ${document}`,
    paragraphs: isRecord
      ? [`I withdraw my ${document}. Please do not bill it.`]
      : [
          `We withdraw our ${document}. Please do not pay it.`,
          'You will get no more notices about it. If you have already paid, please reply to this message.',
        ],
    facts: knownFacts([
      [isRecord ? 'Record' : 'Invoice', number],
      ['Carrier', carrier],
      ['Load', loadNo],
    ]),
  };
}
