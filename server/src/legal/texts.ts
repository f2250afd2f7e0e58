export interface LegalText {
  title: string;
  /** Each heading with its paragraphs. */
  sections: Record<string, string[]>;
}

export const TERMS: LegalText = {
  title: 'Terms of use',
  sections: {
    'What the app does': [
      'Detention Pay records your times at a dock, works out detention from the free time and rate that you enter, and makes an invoice. It can email notices and invoices to a broker in your name.',
      'We never handle your detention pay and take no share of it. Whether a broker owes you, and pays, is between you and the broker. Nothing here is legal or tax advice, and the app is not an ELD.',
    ],
    'Your part': [
      'An account is for one person. Keep your password to yourself, log true times, and send mail only to the broker of that load. Invoices mark times that were edited or entered later.',
      'Rate only brokers and docks that you have worked with. Do not use the app while driving.',
    ],
    'Free and Pro': [
      'Stamps, detention math, BOL photos, advance notice, invoice PDFs, reports, the facility directory and the scores of your own brokers and docks are free. Auto-detect and dock reminders are free until your first invoice is sent.',
      'Pro keeps those two, and adds invoices emailed for you, follow-up notices, the ELD log and all scores.',
    ],
    'Paying for Pro': [
      'Pro is a monthly or yearly subscription, billed by your phone’s app store at the price shown before you buy. It renews each period, and a free trial turns into a paid period, unless you cancel in that store at least 24 hours before.',
      'After you cancel, Pro lasts to the end of the paid period. Refunds go through the store, and a refund ends Pro. Deleting the app or your account does not cancel a subscription.',
      'A subscription belongs to one account. Once that account is deleted, you can restore it to a new one. When Pro ends, your records stay and follow-up notices pause.',
    ],
    'What we cannot promise': [
      'GPS, reminders and arrival prompts depend on your phone and its signal, and can be late, wrong or missing. Email can fail to arrive. Check an invoice before you send it, and export the records that you need to keep.',
      'The service is provided as it is. As far as the law allows, we are not liable for detention that goes unpaid.',
    ],
  },
};

export const PRIVACY: LegalText = {
  title: 'Privacy policy',
  sections: {
    'What we store': [
      'Your email address, a hash of your password and your profile. The stops, stamps, facilities, brokers, photos, ELD logs, notices, claims and ratings that you add, and the mail sent for you.',
      'For Pro, the store’s purchase number, plan and dates. We give the store your account’s random id, and never see your card.',
      'To limit spam, a day’s mail is counted under a hash of each address, also after an account is deleted. Mail that comes back undelivered can stay in our mailbox.',
      'The server uses your network address to limit abuse, and logs errors with no positions or passwords in them.',
    ],
    Location: [
      'The app saves your position when you tap a stamp or set a pin. It keeps no trail of where you drive.',
      'Auto-detect is off until you turn it on. Your phone then watches one zone around your current stop, also while the app is closed, and asks whether to log a stamp. Crossing the zone sends nothing to us.',
    ],
    'Who else sees it': [
      'A broker gets what you send: your business details, your reply address, and that stop’s times, positions and files. Anyone who has a proof link from an invoice can open that file until you delete the stop.',
      'Other drivers see pooled scores: a broker’s name and MC number or a dock’s name and city, the average stars, and the share of claims paid. They never see who you are, or your comments, loads or pins.',
      'Mail passes through our mail provider. Apple or Google handles payment. Google Maps draws the maps, and so learns which area you view. Where crash reporting is built in, Firebase Crashlytics gets crash details and the phone’s model and install id.',
      'We show no ads and do not sell your data.',
    ],
    'Deleting it': [
      'Your records stay until you delete them. Deleting a stop removes its stamps and files; the totals of its claim stay for your tax report.',
      'Deleting your account removes your records, files and pending notices, and takes your ratings and claims out of the scores. Mail that was already sent stays with its recipient, and our backups hold your records until those expire.',
      'A store purchase’s number and dates are kept with no link to you, so that it can be restored and a refunded one cannot be used again.',
    ],
  },
};
