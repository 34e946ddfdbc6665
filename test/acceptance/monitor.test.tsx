import { formatCoordinates } from '../../src/domain/position';
import { formatTime } from '../../src/domain/times';
import { DEFAULT_FIX } from '../fakes/location';
import { collectLocation } from '../support/collection';
import { openMonitor } from '../support/monitor';
import { createWellVisit } from '../support/readings';
import { renderApps } from '../support/renderApps';

test('acceptance 3: after a reconnect the live monitor shows the sample with time and GPS', async () => {
  const { owner, tech, plan } = await createWellVisit();
  tech.services.network.setOnline(false);
  const [sample] = await collectLocation(tech, plan.event.id, plan.location.id);
  const [managerApp, techApp] = await renderApps(owner, tech);
  await openMonitor(managerApp);
  await managerApp.findByText(/^No field work yet/);
  await techApp.setOnline(true);
  const timeText = formatTime(sample!.recordedAt, plan.project.timeZone);
  const entry = await managerApp.findByRole(
    'button',
    { name: '5 bottles collected at MW-1' },
    { timeout: 30_000 },
  );
  expect(entry).toHaveTextContent(`${timeText} · ${formatCoordinates(DEFAULT_FIX)}`, {
    exact: false,
  });
});

test('acceptance 9: an offline photo is pending, then uploaded and viewable by the manager', async () => {
  const { owner, tech } = await createWellVisit();
  const [managerApp, techApp] = await renderApps(owner, tech);
  await techApp.setOnline(false);
  for (const name of ['Start at MW-1', /^Photos/, 'Take photo', 'Shutter'])
    await techApp.pressControl(name);
  await techApp.fillField('Caption', 'Cracked well cap');
  await techApp.pressControl('Done');
  await techApp.findByText('Cracked well cap');
  expect(techApp.getByText('Pending')).toBeVisible();
  await techApp.setOnline(true);
  expect(await techApp.findByText('Uploaded')).toBeVisible();
  await openMonitor(managerApp);
  await managerApp.pressControl('Photo added at MW-1');
  const image = await managerApp.findByRole('img', { name: 'Cracked well cap' });
  const [originalBytes] = tech.services.files.contents.values();
  expect([...(await owner.services.files.readFile(image.props.source.uri))]).toEqual([
    ...originalBytes!,
  ]);
});
