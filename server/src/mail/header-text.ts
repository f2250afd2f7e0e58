import { oneLine } from '@detention/core';

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** A word with a scheme, with "www.", with a host and a path, or with an IP address. */
const LINK =
  /(?:[a-z]+:\/\/|\b(?:https?|mailto|tel):|\bwww\.)\S*|[^\s/]*\.\p{L}{2,}(?::\d+)?[/?#]\S*|\b\d{1,3}(?:\.\d{1,3}){3}\S*/giu;
const DOT_OF_A_HOST = /(?<=[\p{L}\p{N}-])[.。](?=\p{L}{2})/gu;

/**
 * A driver's text as it may stand in a subject or a sender's name, where it would seem to come from us.
 * A bare host only loses its dots, since "Amazon.com" is also the name of a dock.
 */
export function headerText(text: string): string {
  const visible = oneLine(text).normalize('NFKC').replace(INVISIBLE, '');
  return visible.replace(LINK, '').replace(DOT_OF_A_HOST, ' ').replace(/ {2,}/g, ' ').trim();
}
