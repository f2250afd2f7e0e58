import { randomUUID } from 'node:crypto';
import { aBroker, aDetail, chicago } from '@detention/core/testing';
import { okBody, saveStop, type TestServer } from '@detention/server/testing';
import { expect, type App } from './support';
// Only a claim whose mail reached the broker counts.
import { test } from './support/mail';

const stars = (app: App, target: string, name: string) =>
  app.page.getByRole('radiogroup', { name: `Rate the ${target}` }).getByRole('radio', { name });

/** Another driver rates a broker 2 stars, and is paid two of three claims. */
async function rateAsAnother(server: TestServer) {
  const other = await server.signUp();
  await server.grantPro(other);
  const broker = aBroker({ name: 'Slowpay Logistics', email: 'ap@slowpay.example', mcNumber: 'MC 700300' });
  for (const isPaid of [true, true, false]) {
    const detail = aDetail();
    const { stop } = await saveStop(other, { ...detail, broker, stop: { ...detail.stop, brokerId: broker.id } });
    const rating = { id: randomUUID(), stopId: stop.id, targetType: 'broker', targetId: broker.id, stars: 2 };
    okBody(await other.post('/ratings', rating));
    const path = `/claims/${randomUUID()}`;
    const send = async () => okBody(await other.put(path, { stopId: stop.id, to: broker.email }));
    await expect.poll(send).toMatchObject({ delivery: 'sent' });
    if (isPaid) okBody(await other.put(path, { status: 'paid', paidCents: 22500 }));
  }
}

test.beforeEach(({ app }) => app.setTime(chicago('14:00')));

test('a rating given with no signal reaches the driver’s own scores', async ({ app, driver }) => {
  const { stop } = await saveStop(driver);
  await app.signIn(driver);
  await app.tab('Stops');
  await app.sees('$225.00');
  await app.setSignal(false);
  await app.open(`/app/stops/${stop.id}`);
  await app.sees('A rating publishes the name');
  await stars(app, 'facility', '2 stars').click();
  await stars(app, 'broker', '3 stars').click();
  await stars(app, 'broker', '5 stars').click();
  await app.field('Comment on the facility (optional)').fill('One door open');
  await app.sees(/^Saved$/);
  await app.shot('rating');
  await app.open('/app/scores');
  await app.sees('Scores need a signal');
  await app.sees('You waited 5 h here');
  await app.shot('scores-offline');
  await app.setSignal(true);
  await app.sees('5.0 from 1 rating');
  await app.sees('2.0 from 1 rating');
  await app.sees('Not enough data');
  await app.shot('scores-own');
  const ratings = async () => okBody(await driver.get('/sync')).records.rating;
  expect(await ratings()).toHaveLength(2);
  expect(await ratings()).toContainEqual(expect.objectContaining({ stars: 2, comment: 'One door open' }));

  await app.open(`/app/stops/${stop.id}`);
  await app.tap('Remove broker rating');
  await expect.poll(ratings).toMatchObject([{ targetType: 'facility' }]);
});

test('all scores are locked for a free driver, and searchable with Pro', async ({ app, driver, server }) => {
  await rateAsAnother(server);
  const broker = aBroker({ name: 'Slow Pay', email: 'loads@elsewhere.example', mcNumber: '700300' });
  okBody(await driver.post('/brokers', broker));
  await app.signIn(driver);
  await app.tab('Scores');
  await app.sees('No scores yet');
  await app.shot('scores-empty');
  await app.page.getByRole('radio', { name: 'All rated (Pro)' }).click();
  await expect(app.page).toHaveURL(/app\/pro\b/);
  await app.open(`/app/plan?brokerId=${broker.id}`);
  await expect(app.button('Broker Pay Score with Pro')).toBeVisible();
  await app.shot('score-line-locked');

  await server.grantPro(driver);
  await app.page.reload();
  await expect(app.testId('Broker Pay Score')).toHaveText(/2\.0 from 3 ratings.*67% of 3 claims paid/);
  await app.shot('score-line');
  await app.open('/app/scores');
  await app.page.getByRole('radio', { name: 'All rated', exact: true }).click();
  await app.field('Search scores').fill('nobody');
  await app.sees('No score matches');
  await app.field('Search scores').fill('mc 700300');
  await app.sees('Slowpay Logistics');
  await app.sees('67% of 3 claims paid');
  await app.shot('scores-all');
});
