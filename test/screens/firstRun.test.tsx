import { act } from '@testing-library/react-native';

import { buildEmail, createOrganization } from '../support/organization';
import { signInPhone } from '../support/phone';
import { createPlan } from '../support/plan';
import { renderApps } from '../support/renderApps';

test('a sent invitation completes the team step of the checklist', async () => {
  const [app] = await renderApps((await createOrganization()).owner);
  await app.pressControl('Invite your team');
  await app.fillField('Email', buildEmail('Ana'));
  await app.pressControl('Send invitation');
  expect(await app.findByLabelText('Invite your team, done')).toBeOnTheScreen();
});

test('the last step of the checklist resumes a draft event', async () => {
  const { owner } = await createOrganization();
  await createPlan(owner, [], { shouldPublish: false });
  const [app] = await renderApps(owner);
  await app.pressControl('Publish an event');
  expect(await app.findByRole('heading', { name: 'Q1 groundwater' })).toBeOnTheScreen();
});

test('a tab shows no empty state until the first sync has completed', async () => {
  const { owner } = await createOrganization();
  const phone = await signInPhone(owner.getSession().account);
  let resumeRequests = () => {};
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  phone.services.network.setInterceptor((_request, sendRequest) => resumed.then(sendRequest));
  const [app] = await renderApps(phone);
  await app.pressControl('Review');
  await app.setOnline(false);
  await app.findByText('This could not be loaded');
  await app.setOnline(true);
  expect(app.getByLabelText('Loading')).toBeOnTheScreen();
  await act(async () => resumeRequests());
  expect(await app.findByText('Nothing to review')).toBeOnTheScreen();
});
