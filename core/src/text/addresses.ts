import emailAddresses from 'email-addresses';

/** Zero-width and direction marks, which come along when an address is copied from a web page or a PDF. */
const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const MAILTO = /mailto:([^\s?>]*)(?:\?[^\s>]*)?/gi;
const SEPARATORS = /\s*[,;\r\n][\s,;]*/g;
/** Spaces part two bare addresses, but not a name from its address. */
const BETWEEN_BARE_ADDRESSES = /(@[\w.-]+) +(?=[\w.+'-]+@)/g;
/** Or the first address would pass for part of the name, as when two pasted lines have become one. */
const BEFORE_NAMED_ADDRESS = /(@[\w-]+\.[\w.-]+) +(?=["\p{L}][^<@]*<)/gu;

/** The distinct addresses in text as people paste it, in lower case. Null when some of it is no address. */
export function readAddresses(text: string): string[] | null {
  const input = text
    .replace(INVISIBLE, '')
    .replace(/\u00A0/g, ' ')
    .replace(MAILTO, '$1')
    .replace(BETWEEN_BARE_ADDRESSES, '$1,')
    .replace(BEFORE_NAMED_ADDRESS, '$1,')
    .replace(SEPARATORS, ',')
    .replace(/^,|,$/g, '');
  const parsed = emailAddresses.parseAddressList({
    input,
    rfc6532: true,
    commaInDisplayName: true,
    atInDisplayName: true,
  });
  const mailboxes = parsed?.flatMap((entry) => (entry.type === 'group' ? entry.addresses : [entry]));
  return mailboxes ? [...new Set(mailboxes.map(({ address }) => address.toLowerCase()))] : null;
}

/** A list of addresses as fields keep it and people read it. */
export function joinAddresses(addresses: readonly (string | null | undefined)[]): string {
  return addresses.filter(Boolean).join(', ');
}

/** Undoes `joinAddresses`. */
export function splitAddresses(list: string): [first: string, ...others: string[]] {
  return list.split(', ') as [string, ...string[]];
}
