import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '../../src/screens/monitor/useMonitor';
import { collectLocation } from '../support/collection';
import { createFieldDay, openMonitor } from '../support/monitor';
import { type Phone, syncPhones } from '../support/phone';
import { createWellVisit } from '../support/readings';
import { renderApps } from '../support/renderApps';
import { createFlaggedWork } from '../support/reviews';

async function renderMonitor(manager: Phone) {
  const [app] = await renderApps(manager);
  await openMonitor(app);
  await app.findByText('Latest');
  return app;
}

test('with the socket open, a sample shows although no timer fires', async () => {
  const { owner, tech, plan } = await createWellVisit();
  owner.services.clock.startTimer = () => () => undefined;
  const app = await renderMonitor(owner);
  await collectLocation(tech, plan.event.id, plan.location.id);
  await syncPhones(tech);
  expect(await app.findByText('5 bottles collected at MW-1')).toBeVisible();
  expect(await app.findByLabelText('Pin MW-1, Done')).toBeVisible();
});

test('with the socket closed, a sample shows at the next poll', async () => {
  const { owner, tech, plan } = await createWellVisit();
  owner.services.network.setSocketsAllowed(false);
  const app = await renderMonitor(owner);
  await collectLocation(tech, plan.event.id, plan.location.id);
  await syncPhones(tech);
  await act(async () => owner.services.clock.advanceTime(POLL_INTERVAL_MS));
  expect(await app.findByText('5 bottles collected at MW-1')).toBeVisible();
  expect(await app.findByLabelText('Pin MW-1, Done')).toBeVisible();
});

test('after an offline restart the monitor shows the last state and its age', async () => {
  const { owner } = await createFieldDay();
  await renderMonitor(owner);
  screen.unmount();
  owner.services.network.setOnline(false);
  owner.services.clock.advanceTime(2 * 3_600_000);
  const app = await renderMonitor(owner);
  expect(app.getByText(/Not live · updated 2 hours ago/)).toBeVisible();
  expect(app.getByText('pH 7.00 at MW-3')).toBeVisible();
});

test('a search result opens its record', async () => {
  const app = await renderMonitor((await createFieldDay()).owner);
  await app.pressControl('Search activity');
  fireEvent.changeText(app.getByLabelText('Location, person or code'), 'purge mw-1');
  await waitForElementToBeRemoved(() => app.queryByText('Cooler 1 sealed'));
  await app.pressControl('Purge log row at MW-1');
  expect(await app.findByRole('heading', { name: 'Purge log' })).toBeOnTheScreen();
});

test('a review item shows plan and sample side by side, and is resolved with a note', async () => {
  const [app] = await renderApps((await createFlaggedWork()).owner);
  await app.setOnline(false);
  await app.pressControl('Review');
  await app.pressControl('Field work differs from the plan');
  expect(await app.findByLabelText('Current plan: HCl')).toBeOnTheScreen();
  expect(app.getByLabelText('Collected: Ascorbic acid')).toBeOnTheScreen();
  await app.pressControl('Resolve');
  await app.fillField('Note', 'The lab accepts it');
  await app.pressControl('Mark as resolved');
  expect(await app.findByText(/^Resolved by Maya Chen/)).toBeOnTheScreen();
});

test('a typed note survives an attempt to close its sheet', async () => {
  const app = await renderMonitor((await createFlaggedWork()).owner);
  for (const name of [/^To review/, 'Custody gap', 'Resolve']) await app.pressControl(name);
  await app.fillField('Note', 'Driven over by Ana');
  for (const name of ['Close', 'Keep editing']) await app.pressControl(name);
  expect(app.getByLabelText('Note')).toHaveDisplayValue('Driven over by Ana');
});

test('the Review tab counts the open items', async () => {
  const [app] = await renderApps((await createFlaggedWork()).owner);
  expect(
    await app.findByRole('tab', { name: 'Review', value: { text: /^[1-9]\d* open$/ } }),
  ).toBeVisible();
});
