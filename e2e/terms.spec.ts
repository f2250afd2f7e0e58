import { aBroker, aDetail, aFacility } from '@detention/core/testing';
import { okBody, saveStop } from '@detention/server/testing';
import { expect, test } from './support';

test("a broker's terms are typed once, filled in from then on, and billed", async ({ app, page, driver }) => {
  okBody(await driver.post('/facilities', aFacility()));
  okBody(await driver.post('/brokers', aBroker()));
  await page.context().grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
  async function beginPlan(appointment: string) {
    await app.tap('Plan a stop');
    await app.tap('Facility: Choose or add');
    await app.field('Search facilities').fill('joliet cold');
    await app.tap(/^Joliet Cold Storage/);
    await app.tap('Broker: Choose or add');
    await app.tap(/^Example Freight/);
    await app.field('Appointment time').fill(appointment);
    await app.field('Load number').fill('48213');
  }

  await app.signIn(driver);
  await beginPlan('2027-01-05T08:00');
  await app.field('Hourly rate ($)').fill('40');
  await app.tap(/^More terms/);
  await app.field('Most it pays ($)').fill('$200');
  await app.field('Layover ($)').fill('250');
  await app.shot('more-terms');
  await app.tap(/^More terms/);
  await app.tap('Save stop');
  await app.sees('Enter when the layover starts.');
  await app.field('Layover from').fill('8');
  await app.sees('If that is hours, enter 480.');
  await app.shot('layover-error');
  await app.field('Layover from').fill('480');
  await expect(page.getByRole('switch', { name: /^Remember these terms/ })).toBeChecked();
  await app.tap('Save stop');

  await app.stamp('Arrived', '08:00');
  await app.setTime('09:20');
  await app.button('Advance notice Send by 9:30 AM').scrollIntoViewIfNeeded();
  await app.shot('send-by');
  await app.tap('Advance notice Send by 9:30 AM');
  await app.sees('at most $200.00');
  await app.tap('I told them by phone or app');
  await app.sees('Told them at 9:20 AM CST');
  await app.shot('told');
  await app.tap('Back');
  await app.stamp('Dock In', '15:00');
  await app.stamp('Completed', '17:00');
  await app.stamp('Departed', '17:10');
  await expect(app.testId('Detention owed')).toHaveText('$200.00');
  await app.shot('capped');
  await app.tap('Copy times');
  await app.sees('Times copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Departed: Jan 5, 2027, 5:10:00 PM CST');

  await app.tap(/^Truck, note and BOL times/);
  await app.field('Trailer number').fill('53-881');
  await app.tap('In time');
  await app.field('In time').fill('2027-01-05T09:10');
  await app.shot('paperwork');
  await app.tap('Save paperwork');
  await app.tap('Preview invoice');
  await app.sees("The BOL's times differ from your stamps");
  await expect(app.testId('Invoice preview')).toContainText(/Total due\$200\.00.*Trailer 53-881.*by phone or app/s);
  await app.shot('readable');

  await app.open('/app/log');
  await expect(app.text('Send by Jan 6, 5:10 PM CST')).toBeInViewport();
  await app.shot('to-invoice');
  await app.tap(/^\$200\.00 to invoice/);
  await app.tap('Not billing this one');
  await app.tap('Back');
  await expect(app.text('$200.00 to invoice')).toBeHidden();

  await beginPlan('2027-01-06T08:00');
  await app.text('Their terms are filled in').scrollIntoViewIfNeeded();
  await app.sees('$40.00 / h, at most $200.00, a flat $250.00 layover from 480 min');
  await app.shot('filled-in');
  await app.tap('Save stop');
  await app.sees("Broker's terms");
  await app.shot('log-with-terms');
});

test('Log Stop leads with the invoice that is due next', async ({ app, driver }) => {
  await app.setTime('18:00');
  for (const submitWithinHours of [2, 24, 48]) await saveStop(driver, aDetail(undefined, { submitWithinHours }));
  await app.signIn(driver);
  await app.sees('Send by Jan 6, 1:00 PM CST');
  await app.tap('Show 2 more');
  await expect(app.button(/^\$225\.00 to invoice/)).toHaveText([/Jan 6/, /Jan 7/, /Was due Jan 5/]);
});

test("a load's next stop keeps its terms and trailer, and another broker does not inherit the cap", async ({
  app,
  driver,
}) => {
  const first = aDetail({}, { capCents: 20_000, trailerNo: '53-881' });
  await saveStop(driver, { ...first, broker: { ...first.broker, capCents: 20_000 } });
  okBody(await driver.post('/brokers', aBroker({ name: 'Other Freight', email: 'ap@other.example' })));
  await app.signIn(driver);
  await app.tap('Next stop, same load');
  await app.tap('Facility: Choose or add');
  await app.field('Search facilities').fill('joliet cold');
  await app.tap(/^Joliet Cold Storage/);
  await app.field('Appointment time').fill('2027-01-05T16:00');
  await app.tap('Save stop');

  await app.tap(/^Stop Summary/);
  await app.tap('Edit details');
  await app.tap(/^Broker: Example Freight/);
  await app.tap(/^Other Freight/);
  await app.sees('Your usual terms are filled in');
  await app.tap('Save stop');
  await expect
    .poll(async () => okBody(await driver.get('/sync')).records.stop)
    .toMatchObject([
      { capCents: 20_000, trailerNo: '53-881' },
      { id: first.stop.id, capCents: null },
    ]);
});
