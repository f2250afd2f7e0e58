import { aBroker, aFacility, chicago } from '@detention/core/testing';
import { aPhoto, okBody } from '@detention/server/testing';
import { expect, test } from './support';
import { seesLine } from './support/invoicing';

test("a driver's week, free and then Pro, with the signal coming and going", async ({ app, page, server, driver }) => {
  test.slow();
  okBody(await driver.post('/facilities', aFacility()));
  okBody(await driver.post('/brokers', aBroker()));
  const on = (day: string, time: string) => app.setTime(chicago(time, `2027-01-${day}`));
  const stamp = async (label: string, day: string, time: string) => {
    await on(day, time);
    await app.tap(label);
    await expect(app.button(new RegExp(`^${label} .*from the pin`))).toBeAttached();
  };
  async function plan(loadNo: string, appointment: string) {
    await app.tap('Facility: Choose or add');
    await app.field('Search facilities').fill('joliet cold');
    await app.tap(/^Joliet Cold Storage/);
    await app.tap('Broker: Choose or add');
    await app.tap(/^Example Freight/);
    await app.field('Appointment time').fill(appointment);
    await app.field('Load number').fill(loadNo);
    await app.tap('Save stop');
  }

  await test.step('Tuesday, free: warns the broker, waits five hours and sends the PDF unaided', async () => {
    await app.signIn(driver);
    await app.tap('Plan a stop');
    await plan('48213', '2027-01-05T08:00');
    await stamp('Arrived', '05', '07:52');
    await on('05', '09:31');
    await app.tap(/^Advance notice/);
    await app.tap('Send notice');
    await app.tap('Done');
    await expect(app.button(/^Advance notice (Sent|Not delivered)/)).toBeVisible();
    await app.setSignal(false);
    await stamp('Dock In', '05', '10:41');
    await stamp('Completed', '05', '12:45');
    await app.tap('Photo: Get the times signed');
    await app.chooseFiles('Choose from gallery', [{ name: 'bol.jpg', mimeType: 'image/jpeg', buffer: await aPhoto() }]);
    await expect(app.text('Get the times signed')).toBeHidden();
    await stamp('Departed', '05', '13:00');
    await app.tap('Preview invoice');
    await app.tap('I sent it myself');
    await app.tap('Yes, I sent it');
    await app.sees('You sent the invoice');
    await app.setSignal(true);
    await expect.poll(async () => okBody(await driver.get('/me')).firstInvoiceSentAt).not.toBeNull();
  });

  await test.step('Wednesday night: waits past midnight, buys Pro and sends from the road', async () => {
    await app.tap('Plan the next stop');
    await plan('48377', '2027-01-06T22:00');
    await app.setSignal(false);
    await stamp('Arrived', '06', '21:40');
    await stamp('Dock In', '07', '00:50');
    await page.reload();
    await stamp('Completed', '07', '01:20');
    await stamp('Departed', '07', '01:30');
    await expect(app.testId('Detention owed')).toHaveText('$112.50');
    await app.setSignal(true);
    await app.tap('Preview invoice');
    await app.tap('Send to broker');
    await app.tap(/^Subscribe/);
    await expect(app.field('Broker email')).toBeVisible();
    await app.setSignal(false);
    await app.tap('Send $112.50 invoice');
    await app.sees('when you have signal');
    await app.setSignal(true);
    await seesLine(app, 'Notices sent', '1 of 4');
  });

  await test.step('Sunday: the Second Notice has gone, the broker pays, and the report adds up', async () => {
    await on('10', '09:00');
    await server.runJobs();
    await page.reload();
    await seesLine(app, 'Notices sent', '2 of 4');
    await app.tap('Mark paid');
    await app.tap('Save payment');
    await seesLine(app, 'Next notice', 'None');
    await app.open('/app/reports');
    await page.getByRole('radio', { name: 'Tax year' }).click();
    await app.sees('$337.50');
    await app.sees('$112.50');
    await expect
      .poll(async () =>
        okBody(await driver.get('/sync'))
          .records.claim.map(({ status }) => status)
          .sort(),
      )
      .toEqual(['open', 'paid']);
  });
});
