import { takePhoto } from '../support/photos';
import { createWellVisit } from '../support/readings';
import { renderApps } from '../support/renderApps';

test('with the camera denied, only the library is offered', async () => {
  const { tech } = await createWellVisit();
  tech.services.camera.setPermission('denied');
  const [app] = await renderApps(tech);
  for (const name of ['Start at MW-1', /^Photos/, 'Choose from library', 'Done'])
    await app.pressControl(name);
  expect(await app.findByText(/^1 of 20 photos/)).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('deleting a photo in the viewer returns to the empty album', async () => {
  const { tech, plan } = await createWellVisit();
  await takePhoto(tech, plan.event.id, plan.location.id, 'Blurred');
  const [app] = await renderApps(tech);
  for (const name of ['Continue at MW-1', /^Photos/, 'Blurred', 'Delete photo', 'Delete'])
    await app.pressControl(name);
  expect(await app.findByText('No photos yet')).toBeOnTheScreen();
});
