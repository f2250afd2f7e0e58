import { aDetail, aFacility, chicago, JOLIET } from '@detention/core/testing';
import { okBody, saveStop } from '@detention/server/testing';
import { expect, test } from './support';

const onServer = async (driver) => okBody(await driver.get('/sync')).records;
const plannedAt = (fields, stopFields = {}) => {
  const facility = aFacility(fields);
  return { ...aDetail({}, { facilityId: facility.id, ...stopFields }), facility };
};

const reportOf = (page, { lat }) =>
  page.evaluate(
    (wanted) =>
      new Promise((resolve) => {
        const id = navigator.geolocation.watchPosition(({ coords }) => {
          if (coords.latitude === wanted) resolve(navigator.geolocation.clearWatch(id));
        });
      }),
    lat,
  );

test('a pasted pin, both zone crossings, and a Departed that is removed and typed in three days later', async ({
  app,
  page,
  driver,
}) => {
  async function driveTo(side: 'inside' | 'outside', time: string) {
    await app.setTime(time);
    await app.moveTo(side === 'inside' ? JOLIET : { ...JOLIET, lat: JOLIET.lat + 0.1 });
    await page.waitForFunction((seen) => localStorage.getItem('zone-watch')?.includes(seen), side);
  }
  okBody(await driver.put('/me', { autoDetect: true }));
  await saveStop(driver, plannedAt({ lat: null, lng: null }));
  await app.moveTo({ ...JOLIET, lat: JOLIET.lat + 0.1 });
  await app.signIn(driver);
  await app.tap(/^Add pin/);
  await app.field('Coordinates or map link (optional)').fill('39.74, -104.99');
  await app.tap('Save pin');
  await app.sees('That pin is far outside Illinois');
  await app.tap('Go back');
  await app.field('Coordinates or map link (optional)').fill(`${JOLIET.lat}, ${JOLIET.lng}`);
  await app.shot('pin');
  await app.tap('Save pin');

  await driveTo('outside', '07:30');
  await driveTo('inside', '07:57');
  await app.setTime('08:22');
  await app.tap(/^Log Arrived\?/);
  await app.shot('crossing-arrived');
  await app.tap('7:57 AM, when you got here');
  await expect(app.testId('stamp-arrived')).toContainText(/7:57 AM.*0 ft from the pin/);
  await page.waitForFunction(() => localStorage.getItem('zone-watch')?.includes('"hasArrived":true'));
  // A first report gives no time, and Chromium makes none until the position changes, as a real one would.
  const parked = { ...JOLIET, lat: JOLIET.lat + 0.0001 };
  await Promise.all([reportOf(page, parked), app.moveTo(parked)]);
  await driveTo('outside', '10:30');
  await app.setTime('10:40');
  await app.tap(/^Log Departed\?/);
  await expect(app.testId('stamp-dockIn')).toContainText('Not recorded');
  await expect(app.button('Departed')).toBeInViewport({ ratio: 1 });
  await app.shot('crossing-departed');
  await app.tap('10:30 AM, when you left');
  await expect(app.testId('Detention owed')).toHaveText('$37.50');
  await app.sees('Time of the zone crossing, confirmed by the driver at 10:40:00 AM CST');

  await app.setTime(Date.parse(chicago('14:00', '2027-01-08')));
  await expect(app.button(/^Departed Jan 5, 10:30 AM/)).toBeVisible();
  await expect(async () => {
    await app.testId('stamp-departed').click({ timeout: 1_000 });
    await expect(app.button('Remove Departed')).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await app.shot('stamp-remove');
  await app.tap('Remove Departed');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove Departed' }).click();
  await expect(app.button('Dock In')).toBeEnabled();
  await app.tap(/^Stop Summary/);
  await app.testId('stamp-departed').click();
  await expect(app.field('Departed time')).toHaveValue('2027-01-05T07:57');
  await app.field('Departed time').fill('2027-01-06T13:00');
  await app.tap('Save time');
  await app.sees('On site for 29 h 3 min?');
  await app.tap('Change the time');
  await app.field('Departed time').fill('2027-01-05T13:00');
  await app.tap('Save time');
  await expect(app.testId('Detention owed')).toHaveText('$225.00');
  await app.text('Removed: 10:30 AM CST').scrollIntoViewIfNeeded();
  await app.shot('stamp-history');

  await app.tap('Edit details');
  await app.field('Appointment time').fill('2027-01-05T20:00');
  await app.tap('Save stop');
  await app.sees('Appointment after Departed?');
});

test('from Denver, Arrived at a Joliet facility warns with Cancel first, again after a restart', async ({
  app,
  page,
  driver,
}) => {
  await saveStop(driver, plannedAt({ pinApproximate: true }));
  await app.moveTo({ lat: 39.74, lng: -104.99 });
  await app.signIn(driver);
  await app.tap('Arrived');
  await app.sees(/You are \d{3} mi from Joliet, IL/);
  await page.reload();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['Cancel', 'Confirm Arrived']);
  await app.shot('remote');
  await app.tap('Cancel');
  await expect(app.button('Arrived')).toBeEnabled();
  await expect.poll(() => onServer(driver)).toMatchObject({ pin: [], stop: [{ state: 'planned' }] });
});

test('planning a pinless Texas dock asks for its zone, and takes a window and "2" as hours', async ({
  app,
  driver,
}) => {
  const facility = aFacility({ name: 'Border Produce', city: 'El Paso', state: 'TX', lat: null, lng: null });
  okBody(await driver.post('/facilities', facility));
  await app.signIn(driver);
  await app.open(`/app/plan?facilityId=${facility.id}`);
  const choose = (name: string) => app.page.getByRole('radio', { name, exact: true }).click();
  await choose('A window');
  await app.field('Window starts').fill('2027-01-05T08:00');
  await app.tap('Save stop');
  await app.sees('The window must end after it starts.');
  await app.field('Window ends').fill('2027-01-05T14:00');
  await app.field('Free minutes').fill('2');
  await app.field('Hourly rate ($)').fill('$50/hr.');
  await app.tap('Save stop');
  await app.sees("Choose the dock's time zone.");
  await app.shot('plan-zone');
  await choose('Mountain');
  await app.text('Is that hours or minutes?').scrollIntoViewIfNeeded();
  await app.shot('plan-free-time');
  await choose('2 hours');
  await app.sees('2 h free');
  await app.tap('Save stop');
  await app.sees('Appt 8:00 AM to 2:00 PM MST');
  await app.shot('window');
  await expect
    .poll(async () => (await onServer(driver)).stop)
    .toMatchObject([
      { appointmentAt: chicago('09:00'), appointmentUntil: chicago('15:00'), freeMin: 120, rateCents: 5000 },
    ]);

  await app.tap(/^Stop Summary/);
  await app.tap('Edit details');
  await app.tap('Time zone: Mountain');
  await app.shot('zones');
  await app.tap('Central');
  await app.tap('Save stop');
  await app.sees('Jan 5, 2027, 8:00 AM to 2:00 PM CST');
  await expect(app.button('Next stop, same load')).toBeAttached();
});

test('Arrived at the dock of another planned stop offers that one', async ({ app, driver }) => {
  const nextDoor = { ...JOLIET, lat: JOLIET.lat + 0.03 };
  await saveStop(driver, plannedAt({}));
  await saveStop(driver, plannedAt({ name: 'Next Door', ...nextDoor }, { appointmentAt: chicago('12:00') }));
  await app.moveTo(nextDoor);
  await app.signIn(driver);
  await app.tap('Arrived');
  await app.tap("I'm at Next Door");
  await expect(app.page.getByRole('heading', { name: 'Next Door' })).toBeVisible();
  await expect(app.testId('stamp-arrived')).toContainText(/7:00 AM.*0 ft from the pin/);
});

test('a Departed that is tapped three days late passes over the missed stamps, and is questioned', async ({
  app,
  driver,
}) => {
  await saveStop(driver, aDetail({ arrived: '08:00' }));
  await app.setTime(Date.parse(chicago('14:00', '2027-01-08')));
  await app.signIn(driver);
  await app.tap(/^Forgot to tap\?/);
  await app.tap('I have left: go to Departed');
  await app.tap('Departed');
  await app.sees('On site for 3 days 6 h?');
  await app.shot('late-departed');
});

test('a Departed that is tapped down the road is questioned, and a facility added later asks about Arrived', async ({
  app,
  driver,
}) => {
  const facility = aFacility({ name: 'Next Door', lat: JOLIET.lat + 0.027 });
  okBody(await driver.post('/facilities', facility));
  const detail = aDetail({ arrived: '08:00', dockIn: '09:00', completed: '12:00' });
  await saveStop(driver, detail);
  await app.signIn(driver);
  await app.moveTo({ ...JOLIET, lat: JOLIET.lat + 2 });
  await app.stamp('Departed', '16:00');
  await expect(app.text('Departed 138 mi from the dock?')).toBeInViewport();
  await app.shot('down-the-road');
  await app.tap(/^Edit: Departed/);
  await app.field('Departed time').fill('2027-01-05T13:00');
  await app.tap('Save time');
  await expect(app.testId('Detention owed')).toHaveText('$225.00');
  await expect(app.text('from the dock?')).toBeHidden();

  await app.tap('Edit details');
  await app.tap(/^Facility/);
  await app.tap(/^Next Door/);
  await app.tap('Save stop');
  await app.sees('You arrived 1.9 mi from the pin');
  await app.shot('pin-afterwards');
  await app.tap('That was the gate: pin it');
  await expect(app.testId('stamp-arrived')).toContainText('0 ft from the pin');
});
