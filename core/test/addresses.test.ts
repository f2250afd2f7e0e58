import { expect, it } from 'vitest';
import { emailSchema, recipientsSchema } from '../src';

const [AP, PAT] = ['ap@broker.example', 'pat@broker.example'];

it.each([
  `Pat Lee <${AP}>`,
  `"Lee, Pat" <AP@Broker.example>`,
  `Lee, José <${AP}>`,
  `Pat@Broker Billing <${AP}>`,
  `mailto:${AP}`,
  `MAILTO:${AP}?subject=Detention`,
  `${AP} <mailto:${AP}>`,
  `\u200B${AP}\u200B\u00A0`,
  `${AP};`,
  `${AP}, ${AP}`,
])('reads %j as one address', (text) => {
  expect([emailSchema.parse(text), recipientsSchema.parse(text)]).toEqual([AP, AP]);
});

it.each([
  `${AP},${PAT}`,
  `${AP}; Pat <${PAT}>; `,
  `${AP} ${PAT}`,
  `${AP} Pat Lee <${PAT}>`,
  `${AP} "Lee, Pat" <${PAT}>`,
  `${AP}\n${PAT}`,
  `mailto:${AP},${PAT}`,
])('reads %j as a list, where a list is taken', (text) => {
  expect(recipientsSchema.parse(text)).toBe(`${AP}, ${PAT}`);
  expect(emailSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'Enter just one address here.' }]);
});

it.each([
  ['', 'like name@example.com'],
  ['billing at broker', 'like name@example.com'],
  [`${AP}, pat@broker`, 'like name@example.com'],
  [`${AP}\r\nBcc: ${PAT}`, 'like name@example.com'],
  ['a@b.example, c@b.example, d@b.example, e@b.example', 'at most 3'],
  ['('.repeat(100_000), 'like name@example.com'],
  [`${'('.repeat(200)}${AP}`, 'like name@example.com'],
])('refuses bad list %#', (text, message) => {
  expect(recipientsSchema.safeParse(text).error?.issues).toMatchObject([{ message: expect.stringContaining(message) }]);
});
