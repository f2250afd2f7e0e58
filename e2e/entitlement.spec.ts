import { aDetail } from '@detention/core/testing';
import { saveStop } from '@detention/server/testing';
import { PLAN_STATES, takeSteps } from '../server/test/billing/support/plan-states';
import { expect, test, type App } from './support';

const toggle = (app: App, name: string) => app.page.getByRole('switch', { name });
const allRated = (app: App) => app.page.getByRole('radio', { name: /^All rated/ });

/** Follows a link inside the running app, which is far quicker than loading the page again. */
const goTo = (app: App, path: string) =>
  app.page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

async function closeDialog(app: App, choice: string) {
  await app.sees(choice);
  await app.tap('Cancel');
}

/** How a driver reaches each gated feature, the Paywall that a locked one opens, and what shows when it works. */
const GATES = {
  autoDetect: {
    path: () => '/app/profile',
    use: (app: App) => app.text('Auto-detect arrival').click(),
    paywall: 'Auto-detect with Pro',
    works: (app: App) => expect(toggle(app, 'Auto-detect arrival')).toBeChecked(),
  },
  dockReminders: {
    path: () => '/app/profile',
    use: (app: App) => app.text(/^Dock reminders$/).click(),
    paywall: 'Reminders with Pro',
    works: (app: App) => expect(toggle(app, 'Dock reminders')).toBeChecked(),
  },
  eldLog: {
    path: (stopId: string) => `/app/stops/${stopId}`,
    use: (app: App) => app.tap('Attach ELD log'),
    paywall: 'ELD log with Pro',
    works: (app: App) => closeDialog(app, 'Choose a screenshot'),
  },
  allScores: {
    path: () => '/app/scores',
    use: (app: App) => allRated(app).click(),
    paywall: 'All scores with Pro',
    works: (app: App) => expect(allRated(app)).toBeChecked(),
  },
  sendInvoice: {
    path: (stopId: string) => `/app/stops/${stopId}/invoice`,
    use: (app: App) => app.tap('Send to broker'),
    paywall: 'Your $225.00 invoice is ready to go.',
    works: (app: App) => expect(app.button('Send $225.00 invoice')).toBeVisible(),
  },
};

async function useFreeFeatures(app: App, departedId: string, plannedId: string) {
  await goTo(app, '/app/log');
  await app.stamp('Arrived', '14:00');
  await goTo(app, `/app/stops/${plannedId}/notice`);
  await app.tap('Send notice');
  await app.sees('Not delivered');
  await goTo(app, `/app/stops/${departedId}`);
  await app.tap(/^Add(: No signed BOL yet| a BOL photo)$/);
  await closeDialog(app, 'Choose from gallery');
  await goTo(app, `/app/stops/${departedId}/invoice`);
  await Promise.all([app.page.waitForEvent('download'), app.tap('Export')]);
  await goTo(app, '/app/scores');
  await app.sees('Example Freight');
  await app.tab('Reports');
  await app.sees(/Export CSV|Nothing billed yet/);
}

test.beforeEach(({ app }) => app.setTime('14:00'));

for (const name of ['free', 'trial used', 'Pro', 'grace', 'expired', 'refunded'] as const) {
  const { steps, allows } = PLAN_STATES[name];
  test(`the app gives a driver who is ${name} just their features`, async ({ app, driver, server }) => {
    await takeSteps(server, driver, steps);
    const { stop } = await saveStop(driver);
    const planned = await saveStop(driver, aDetail({}));
    await app.signIn(driver);
    await expect(app.button('Arrived')).toBeEnabled();

    for (const [feature, gate] of Object.entries(GATES)) {
      await test.step(feature, async () => {
        await goTo(app, gate.path(stop.id));
        await gate.use(app);
        if (allows.includes(feature)) return gate.works(app);
        await app.sees(gate.paywall);
        await app.tap('Close');
      });
    }
    await test.step('followUpNotices', async () => {
      await goTo(app, '/app/claims');
      const whenLocked = steps.includes('send') ? /^Paused$/ : /No claims yet|You sent it yourself/;
      await app.sees(allows.includes('followUpNotices') ? 'Next on Jan 8' : whenLocked);
    });
    await useFreeFeatures(app, stop.id, planned.stop.id);
  });
}

for (const [feature, gate] of Object.entries(GATES)) {
  test(`a purchase resumes ${feature}`, async ({ app, driver, server }) => {
    await takeSteps(server, driver, PLAN_STATES['trial used'].steps);
    const { stop } = await saveStop(driver);
    await app.signIn(driver);
    await goTo(app, gate.path(stop.id));
    await gate.use(app);
    await app.sees(gate.paywall);
    await app.shot(`paywall-${feature}`);
    await app.tap(/^Subscribe and /);
    await gate.works(app);
    await app.shot(`resumed-${feature}`);
  });
}

test('a purchase resumes followUpNotices', async ({ app, driver, server }) => {
  await takeSteps(server, driver, PLAN_STATES.expired.steps);
  await app.signIn(driver);
  await app.tab('Claims');
  await app.tap(/Example Freight/);
  await app.tap('Get Pro: Notices are paused');
  await app.sees('Follow up with Pro');
  await app.tap('Subscribe and resume');
  await app.sees('Jan 8');
  await expect(app.text('Notices are paused')).toBeHidden();
});
