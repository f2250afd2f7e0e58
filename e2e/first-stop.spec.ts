import { readFile } from 'node:fs/promises';
import { aDetail, JOLIET } from '@detention/core/testing';
import { saveStop, TEST_PASSWORD } from '@detention/server/testing';
import { pdfPages } from '../server/test/mail/inbox';
import { expect, test } from './support';

test('acceptance check 1: an empty account is prompted to plan a stop', async ({ app, driver }) => {
  await app.signIn(driver);
  await app.sees('No stop planned');
  await app.tap('Plan a stop');
  await app.sees('From your rate confirmation');
});

test('acceptance check 2: 08:00 to 13:00 with 120 free minutes at $75 is 180 minutes and $225.00', async ({
  app,
  driver,
}) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await expect(app.button('Dock In')).toBeDisabled();
  await app.stamp('Arrived', '08:00');
  await app.stamp('Dock In', '10:41');
  await app.setTime('11:12:40');
  await expect(app.testId('On site')).toHaveText('3:12:40');
  await expect(app.testId('Billable')).toHaveText('72 min');
  await expect(app.testId('Owed so far')).toHaveText('$90.00');
  await app.sees('Free time ended 10:00 AM CST');
  await app.stamp('Completed', '12:45');
  await app.sees('Get the times signed');
  await expect(app.button('Departed')).toBeInViewport({ ratio: 1 });
  await app.stamp('Departed', '13:00');
  await expect(app.testId('Detention owed')).toHaveText('$225.00');
  await app.sees(/^180 min$/);

  // At once, while Departed could still have been undone.
  await app.tap('Preview invoice');
  const downloading = app.page.waitForEvent('download', { timeout: 60_000 });
  await app.tap('Export');
  expect((await pdfPages(await readFile(await (await downloading).path())))[0]).toContain('$225.00');
});

test('acceptance check 3: arriving at 07:00 for 08:00 and leaving at 10:30 is 30 minutes', async ({ app, driver }) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await app.stamp('Arrived', '07:00');
  for (const skipped of ['Dock In', 'Completed']) {
    await app.tap(`Forgot to tap? Skip or type in ${skipped}`);
    await app.tap(`Skip ${skipped}`);
  }
  await app.stamp('Departed', '10:30');
  await app.sees(/^30 min$/);
  await expect(app.testId('Detention owed')).toHaveText('$37.50');
  await expect(app.testId('stamp-dockIn').last()).toContainText('Not recorded');
});

test('acceptance check 4: 3 km from the pin Arrived asks first, then shows the distance', async ({ app, driver }) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await app.moveTo({ ...JOLIET, lat: JOLIET.lat + 0.027 });
  await app.tap('Arrived');
  await app.sees('You are 1.9 mi from the pin');
  await app.shot('far-pin');
  await app.tap('Cancel');
  await app.setTime('07:10');
  await app.tap('Arrived');
  await app.sees('You are 1.9 mi from the pin');
  await app.setTime('07:11');
  await app.tap('Confirm Arrived');
  await expect(app.testId('stamp-arrived')).toContainText(/7:10 AM.*1\.9 mi from the pin/);
  await expect.poll(async () => (await driver.get('/sync')).body.records.stamp).toMatchObject([{ confirmedFar: true }]);
});

test('a newcomer gets from sign-up to a $225.00 invoice with no signal and a reload on the way', async ({
  app,
  page,
  server,
}, info) => {
  await app.open();
  await app.tap('Sign up');
  await app.field('Email').fill('Name@Example.com ');
  await app.field('Password').fill('password1');
  await app.tap('Create account');
  await app.sees('That password is easy to guess');
  await app.field('Password').fill(TEST_PASSWORD);
  await app.tap('Create account');
  await app.sees('Set up your profile');
  await app.setSignal(false);

  await app.field('Your name').fill('Test Driver');
  await app.field('Company (optional)').fill('Example Hauling LLC');
  await app.field('Hourly rate ($)').fill('$75');
  await app.field('MC or DOT number (optional)').fill('MC 123456');
  await app.field('Remit-to address (optional)').fill('PO Box 12\nJoliet, IL 60431');
  await app.tap('Continue');

  await app.tap('Facility: Choose or add');
  await app.tap('Add facility');
  await app.field('Facility name').fill('Joliet Cold Storage');
  await app.field('City').fill('Joliet');
  await app.field('State').fill('il');
  await app.field('Coordinates or map link (optional)').fill(`${JOLIET.lat}, ${JOLIET.lng}`);
  await app.tap('Save facility');
  await app.tap('Broker: Choose or add');
  await app.field('Broker name').fill('Example Freight');
  await app.field('Broker email').fill('ap@broker.example');
  await app.tap('Save broker');
  await app.field('Appointment time').fill('2027-01-05T08:00');
  await app.field('Load number').fill('48213');
  await app.field('Rate con number').fill('RC-7731');
  await app.tap('Save stop');

  await app.sees('Appt 8:00 AM CST');
  await app.stamp('Arrived', '08:00');
  await app.setTime('08:06');
  await app.tap('Check-in');
  await app.stamp('Dock In', '10:41');
  await page.reload();
  await app.stamp('Completed', '12:45');
  await app.stamp('Departed', '13:00');
  await expect(app.testId('Detention owed')).toHaveText('$225.00');
  await app.sees('Saved on this phone');
  await app.tap('Preview invoice');
  await expect(app.testId('Invoice preview').getByText('$225.00').first()).toBeVisible();

  await app.setSignal(true);
  const { body: session } = await server.request('POST', '/auth/login', {
    email: 'name@example.com',
    password: TEST_PASSWORD,
  });
  const synced = () => server.request('GET', '/sync', undefined, { authorization: `Bearer ${session.accessToken}` });
  await expect.poll(async () => (await synced()).body.records.stamp.length).toBe(5);

  const downloading = page.waitForEvent('download');
  await app.tap('Export');
  const path = process.env.SHOTS ? `${process.env.SHOTS}/invoice.pdf` : info.outputPath('invoice.pdf');
  await (await downloading).saveAs(path);
  const [text, ...morePages] = await pdfPages(await readFile(path));
  expect(morePages).toEqual([]);
  const parties = ['Example Hauling LLC', 'MC 123456', 'PO Box 12', 'Example Freight', 'Joliet Cold Storage'];
  const facts = ['48213', 'RC-7731', '8:00:00 AM CST', '8:06:00 AM CST', '1:00:00 PM CST', '41.52500, -88.08170'];
  for (const words of [...parties, ...facts, '300 min', '180 min', '$225.00']) expect(text).toContain(words);
  await app.tap('Plan the next stop');
  await app.sees('From your rate confirmation');
});
