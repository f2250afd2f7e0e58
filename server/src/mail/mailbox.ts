const GMAIL = /^(gmail|googlemail)\.com$/;

/** The same for every spelling that reaches one inbox: with a "+tag", or at Gmail with dots. */
export function mailboxOf(address: string): string {
  const [name = '', domain = ''] = address.toLowerCase().split('@');
  const untagged = name.replace(/\+.*/, '');
  return GMAIL.test(domain) ? `${untagged.replaceAll('.', '')}@gmail.com` : `${untagged}@${domain}`;
}
