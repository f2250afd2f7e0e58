import { aDetail } from '@detention/core/testing';
import { saveStop } from '@detention/server/testing';
import { expect, test } from './support';

test('bad input gets a message at its field, and what was typed stays', async ({ app, driver }) => {
  await app.signIn(driver);
  await app.tap('Plan a stop');
  await app.field('Free minutes').fill('601');
  await app.field('Hourly rate ($)').fill('501');
  await app.field('Appointment time').fill('2027-03-14T02:30');
  await app.tap('Save stop');
  for (const message of ['Choose the facility.', 'Clocks skip that hour', 'from 0 to 600', 'at most $500'])
    await app.sees(message);
  await expect(app.text('Choose the facility.')).toBeInViewport();

  await app.tap('Broker: Choose or add');
  await app.field('Broker name').fill('Example Freight');
  await app.field('Broker email').fill('ap@broker');
  await app.tap('Save broker');
  await app.sees('Enter an email address like');
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.field('Broker email')).toHaveValue('ap@broker');
  await app.tap('Back');
  await app.tap('Discard changes');
  await expect(app.field('Hourly rate ($)')).toHaveValue('501');
});

test('an appointment in the hour that comes twice is asked about', async ({ app, page, driver }) => {
  const { stop } = await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await app.open(`/app/plan?stopId=${stop.id}`);
  await app.field('Appointment time').fill('2027-11-07T01:30');
  await app.tap('Save stop');
  await app.sees('That hour comes twice');
  await page.getByRole('radio', { name: '1:30 AM CST' }).click();
  await app.tap('Save stop');
  await expect
    .poll(async () => (await driver.get('/sync')).body.records.stop)
    .toMatchObject([{ appointmentAt: '2027-11-07T07:30:00.000Z' }]);
});

test('new Profile defaults leave existing stops alone, and a broker can be edited', async ({ app, driver }) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await app.tap('Profile');
  await app.tap('Edit profile');
  await app.field('Hourly rate ($)').fill(' 62.50 ');
  await app.tap('Save profile');
  await app.sees('$62.50 / h');
  await app.tap('Brokers');
  await app.tap(/^Example Freight/);
  await app.field('Broker email').fill('Pay@Broker.example');
  await app.tap('Save broker');
  await app.sees('pay@broker.example');
  await expect
    .poll(async () => (await driver.get('/sync')).body)
    .toMatchObject({
      user: { defaultRateCents: 6250 },
      records: { stop: [{ rateCents: 7500 }], broker: [{ email: 'pay@broker.example' }] },
    });
});
