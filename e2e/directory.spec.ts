import { aDetail } from '@detention/core/testing';
import { okBody, saveStop } from '@detention/server/testing';
import { expect, test, type App } from './support';

const places = (app: App) => app.button(/, [A-Z]{2}\s+(Dock|Ramp|Port)/);

async function openPicker(app: App) {
  await app.tap('Plan a stop');
  await app.tap(/^Facility/);
  await expect(places(app).first()).toBeVisible();
}

test('the directory is searched with no signal, and a picked ramp opens on Log Stop', async ({ app, driver }) => {
  await app.signIn(driver);
  await openPicker(app);
  await app.shot('directory');
  await expect(places(app)).toHaveCount(5);
  await app.button('Show more').scrollIntoViewIfNeeded();
  await app.shot('directory-more');
  await app.tap('Show more');
  await expect(places(app)).toHaveCount(35);
  await app.setSignal(false);
  await app.open();
  await openPicker(app);
  await app.field('Search facilities').fill('JOLIET, illinois');
  await expect(places(app)).toHaveCount(2);
  await app.page.getByRole('radio', { name: 'Ramp' }).click();
  await expect(places(app)).toHaveText([/Union Pacific Global IV.*Approximate pin/s]);
  await app.shot('directory-search');
  await places(app).click();
  await app.page.getByRole('radio', { name: 'None' }).click();
  await app.tap('Save stop');
  await expect(app.button('Arrived')).toBeEnabled();
  await app.open();
  await app.sees('Union Pacific Global IV');
  await app.setSignal(true);
  await expect
    .poll(async () => okBody(await driver.get('/sync')).records.facility)
    .toMatchObject([{ name: 'Union Pacific Global IV', source: 'preloaded' }]);
});

test('recent facilities come first, and the nearest on request', async ({ app, driver }) => {
  await saveStop(driver, aDetail());
  await app.signIn(driver);
  await app.tap(/Profile/);
  await app.tap(/^Facilit/);
  await expect(places(app).first()).toHaveText(/Joliet Cold Storage.*Recent · Yours/s);
  await expect(places(app).nth(1)).toHaveText(/Joliet, IL/);
  await app.shot('directory-recent');
  await app.moveTo({ lat: 47.25, lng: -122.42 });
  await app.tap('Nearest first');
  await expect(places(app).first()).toHaveText(/Tacoma, WA/);
});

test('a facility is added with pasted coordinates, and its pin moved to where the phone is', async ({
  app,
  driver,
}) => {
  const saved = async () => okBody(await driver.get('/facilities?q=zephyr')).facilities;
  const pin = 'Coordinates or map link (optional)';
  await app.signIn(driver);
  await openPicker(app);
  await app.field('Search facilities').fill('Zephyr Foods');
  await app.sees('No exact match');
  await app.shot('directory-empty');
  await app.tap(/^Add it/);
  await expect(app.field('Facility name')).toHaveValue('Zephyr Foods');
  await app.field('State').fill('Ontario');
  await app.field(pin).fill('41.6, 88.2');
  await app.tap('Save facility');
  await app.sees('Enter the city.');
  await app.sees('Enter a US state, like IL.');
  await app.sees('The second number needs a minus sign.');
  await app.shot('facility-errors');
  await app.field('City').fill('Plainfield');
  await app.field('State').fill('illinois');
  await app.field(pin).fill(`41°36'00.0"N 88°12'00.0"W`);
  await app.sees('Pin at 41.60000, -88.20000');
  await app.shot('facility-pin');
  await app.tap('Save facility');
  await expect(app.button(/^Facility.*Zephyr Foods/)).toBeVisible();
  await expect.poll(saved).toMatchObject([{ city: 'Plainfield', state: 'IL', lat: 41.6, lng: -88.2 }]);

  await app.open('/app/facilities');
  await app.field('Search facilities').fill('zeph');
  await expect(places(app)).toHaveCount(1);
  await places(app).click();
  await app.tap('Use my location');
  await expect(app.field(pin)).toHaveValue('41.52500, -88.08170');
  await app.tap('Save facility');
  await expect.poll(saved).toMatchObject([{ city: 'Plainfield', lat: 41.525, lng: -88.0817 }]);
});

test('a hidden broker leaves the list, and adding it again offers it back', async ({ app, driver }) => {
  await saveStop(driver);
  await app.signIn(driver);
  await app.tap(/Profile/);
  await app.tap(/^Brokers/);
  await app.tap(/Example Freight/);
  await app.tap('Hide this broker');
  await app.tap('Hide it');
  await expect(app.page.getByRole('radio', { name: 'Hidden' })).toBeVisible();
  await expect(app.button(/Example Freight/)).toBeHidden();
  await app.shot('brokers-hidden');
  await app.tap('Add broker');
  await app.field('Broker name').fill('example freight llc');
  await app.field('Broker email').fill('loads@broker.example');
  await app.tap('Save broker');
  await app.sees('You hid Example Freight');
  await app.shot('broker-duplicate');
  await app.tap('Bring it back');
  await expect(app.button(/Example Freight/)).toBeVisible();
  await expect
    .poll(async () => okBody(await driver.get('/sync')).records.broker)
    .toMatchObject([{ name: 'Example Freight', hidden: false }]);
});
