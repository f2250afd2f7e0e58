import { aDetail } from '@detention/core/testing';
import { saveStop } from '@detention/server/testing';
import { expect, test } from './support';

test('acceptance check 1: an empty account is prompted to plan a stop', async ({ app, driver }) => {
  await app.signIn(driver);
  await app.sees('No stop planned');
  await app.shot('empty');
  await app.tap('Plan a stop');
  await app.sees('From your rate confirmation');
  await app.shot('plan');
});

test('acceptance check 2: 08:00 to 13:00 with 120 free minutes at $75 is 180 minutes and $225.00', async ({
  app,
  driver,
}) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await expect(app.button('Dock In')).toBeDisabled();
  await app.shot('planned');
  await app.stamp('Arrived', '08:00');
  await app.stamp('Dock In', '10:41');
  await app.setTime('11:12:40');
  await expect(app.testId('On site')).toHaveText('3:12:40');
  await expect(app.testId('Billable')).toHaveText('72 min');
  await expect(app.testId('Owed so far')).toHaveText('$90.00');
  await app.shot('docked');
  await app.stamp('Completed', '12:45');
  await app.sees('Get the times signed');
  await expect(app.button('Departed')).toBeInViewport({ ratio: 1 });
  await app.shot('completed');
  await app.stamp('Departed', '13:00');
  await expect(app.testId('Detention owed')).toHaveText('$225.00');
  await app.sees(/^180 min$/);
  await app.shot('summary');
});
