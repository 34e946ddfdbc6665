import { syncPhones } from '../support/phone';
import { takePhoto } from '../support/photos';
import { test } from '../support/previewTest';
import { createWellVisit } from '../support/readings';

test('photos of a location', async ({ openApp }) => {
  const app = await openApp((await createWellVisit()).tech);
  await app.pressControl('Start at MW-1');
  await app.pressControl(/^Photos/);
  await app.waitForText('No photos yet');
  await app.saveScreenshot('photos/empty');
  await app.pressControl('Take photo');
  await app.findControl('Shutter').waitFor();
  await app.saveScreenshot('photos/camera');
  await app.pressControl('Shutter');
  await app.fillField('Caption', 'Cracked well cap and a bent bollard, facing north');
  await app.page.getByText('Uploaded').waitFor();
  await app.saveScreenshot('photos/caption');
  await app.pressControl('Done');
  await app.findControl(/Cracked well cap/).waitFor();
  await app.setOnline(false);
  await app.pressControl('Library');
  await app.pressControl('Done');
  await app.findText('Photo saved').waitFor({ state: 'detached' });
  await app
    .findControl(/No caption/)
    .locator('img')
    .waitFor({ state: 'attached' });
  await app.saveScreenshot('photos/album');
  await app.pressControl(/Cracked well cap/);
  await app.page
    .getByRole('img', { name: /Cracked/ })
    .first()
    .waitFor();
  await app.saveScreenshot('photos/viewer');
  await app.pressControl('Delete photo');
  await app.saveScreenshot('photos/delete');
  await app.pressControl('Cancel');
  await app.pressControl('Next photo');
  await app.page.evaluate(() =>
    previewServices.network.setInterceptor(async (request, sendRequest) => {
      if (request.method !== 'PUT') return sendRequest();
      setTimeout(() => previewServices.clock.advanceTime(30_000), 1000);
      return Response.json({ code: 'photo_mismatch', message: '' }, { status: 409 });
    }),
  );
  await app.setOnline(true);
  await app.waitForText('Retry upload');
  await app.saveScreenshot('photos/failed');
});

test('photos with the camera denied and a full album', async ({ openApp }) => {
  const { owner, tech, plan } = await createWellVisit();
  const app = await openApp(tech);
  await app.pressControl('Start at MW-1');
  await app.pressControl(/^Photos/);
  await app.waitForText('No photos yet');
  await app.page.evaluate(() => previewServices.camera.setPermission('denied'));
  await app.pressControl('Take photo');
  await app.waitForText(/^Allow camera access/);
  await app.saveScreenshot('photos/camera-denied');
  await app.pressControl('Not now');
  await app.saveScreenshot('photos/library-only');
  for (let index = 1; index <= 20; index++)
    await takePhoto(owner, plan.event.id, plan.location.id, `View ${index}`);
  await syncPhones(owner);
  await app.waitForText(/reached the limit/);
  await app.saveScreenshot('photos/limit');
  await app.pressControl(/View 3/);
  await app.waitForText(/has not been uploaded/);
  await app.saveScreenshot('photos/not-uploaded');
});
