import { deletePhoto } from '../../src/commands/photos/deletePhoto';
import { loadPhotoFile } from '../../src/commands/photos/loadPhotoFile';
import { retryUpload } from '../../src/commands/photos/retryUpload';
import { updateCaption } from '../../src/commands/photos/updateCaption';
import { countPhotos } from '../../src/database/photos';
import { deleteRecords, getRecord, listRecords } from '../../src/database/records';
import { deletePhotoFiles } from '../../src/sync/photoFiles';
import type { Interceptor } from '../fakes/network';
import { collectLocation } from '../support/collection';
import { dropNextReply } from '../support/dropNextReply';
import { createOrganization } from '../support/organization';
import { type Phone, syncPhones } from '../support/phone';
import { takePhoto } from '../support/photos';
import { createPlan } from '../support/plan';
import { waitUntil } from '../support/waitUntil';

const DAY_MS = 86_400_000;

async function createPendingPhoto() {
  const { owner, addMember } = await createOrganization();
  const tech = await addMember('tech');
  const { event, location } = await createPlan(owner, [tech], { wellCount: 1 });
  const photo = await takePhoto(tech, event.id, location.id);
  return { owner, tech, event, location, photo };
}

async function syncWithPhotos(phone: Phone) {
  await syncPhones(phone);
  await phone.sync.uploadPhotos();
}

function interceptUploads(
  phone: Phone,
  interceptor: Interceptor = (_, sendRequest) => sendRequest(),
) {
  const handleUpload = jest.fn(interceptor);
  phone.services.network.setInterceptor((request, sendRequest) =>
    request.method === 'PUT' ? handleUpload(request, sendRequest) : sendRequest(),
  );
  return handleUpload;
}

async function hashPhotoFile(phone: Phone, photoId: string) {
  const { crypto, files } = phone.services;
  return crypto.hashBytes(await files.readFile(await loadPhotoFile(phone, photoId, 'full')));
}

async function refuseUpload() {
  return Response.json({ code: 'photo_mismatch', message: '' }, { status: 409 });
}

function simulateNewEpoch({ database }: Phone) {
  return database.runStatement("UPDATE photoUploads SET epoch = 'previous'");
}

test('a photo counts as one unsynced item until its file is uploaded', async () => {
  const { tech } = await createPendingPhoto();
  const counts = [tech.sync.getStatus().pendingCount];
  for (const runStep of [tech.sync.syncNow, tech.sync.uploadPhotos]) {
    await runStep();
    counts.push(tech.sync.getStatus().pendingCount);
  }
  expect(counts).toEqual([1, 1, 0]);
});

test('case 2: a caption edited after a lost reply arrives as its own item', async () => {
  const { owner, tech, photo } = await createPendingPhoto();
  dropNextReply(tech.services);
  await tech.sync.syncNow();
  await updateCaption(tech, photo.id, 'Cracked cap');
  expect(tech.sync.getStatus().pendingCount).toBe(2);
  await syncPhones(tech, owner);
  expect((await getRecord(owner.database, 'photos', photo.id)).caption).toBe('Cracked cap');
});

test('case 20: a pending photo shows and uploads after the directory moves and the cache is cleared', async () => {
  const { owner, tech, photo } = await createPendingPhoto();
  const { files } = tech.services;
  const documents = [...files.contents].filter(([uri]) => uri.startsWith(files.documentDirectory));
  files.contents.clear();
  for (const [uri, bytes] of documents)
    files.contents.set(uri.replace(files.documentDirectory, 'file:///moved'), bytes);
  files.documentDirectory = 'file:///moved';
  expect(await hashPhotoFile(tech, photo.id)).toBe(photo.sha256);
  await syncWithPhotos(tech);
  expect(await hashPhotoFile(owner, photo.id)).toBe(photo.sha256);
});

test('a stalled upload does not delay samples', async () => {
  const { owner, tech, event, location } = await createPendingPhoto();
  const handleUpload = interceptUploads(tech, () => new Promise(() => undefined));
  tech.sync.start();
  await waitUntil(() => handleUpload.mock.calls.length > 0);
  const samples = await collectLocation(tech, event.id, location.id);
  await syncPhones(tech, owner);
  expect(await listRecords(owner.database, 'samples')).toHaveLength(samples.length);
});

test.each([
  ['a 503', () => Response.json({}, { status: 503 })],
  ['an empty 200', () => new Response('')],
  ['a missing record', () => Response.json({ code: 'not_found', message: '' }, { status: 404 })],
])('%s leaves the upload pending however often it repeats', async (_, buildResponse) => {
  const { tech } = await createPendingPhoto();
  interceptUploads(tech, async () => buildResponse());
  for (let attempt = 0; attempt < 4; attempt++) await syncWithPhotos(tech);
  expect(tech.sync.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
});

test('an upload fails after three refusals and succeeds on retry', async () => {
  const { tech, photo } = await createPendingPhoto();
  const handleUpload = interceptUploads(tech, refuseUpload);
  for (let attempt = 0; attempt < 4; attempt++) await syncWithPhotos(tech);
  expect(handleUpload).toHaveBeenCalledTimes(3);
  expect(tech.sync.getStatus().failedCount).toBe(1);
  interceptUploads(tech);
  await retryUpload(tech, photo.id);
  await syncWithPhotos(tech);
  expect(tech.sync.getStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
});

test('a refused file does not block the next one', async () => {
  const { tech, event } = await createPendingPhoto();
  await takePhoto(tech, event.id, null);
  interceptUploads(tech).mockImplementationOnce(refuseUpload);
  await syncWithPhotos(tech);
  expect(tech.sync.getStatus().pendingCount).toBe(1);
});

test('a file uploads after a pull has removed its record', async () => {
  const { owner, tech, photo } = await createPendingPhoto();
  await syncPhones(tech);
  await deleteRecords(tech.database, 'photos', [photo.id]);
  await tech.sync.uploadPhotos();
  expect(await hashPhotoFile(owner, photo.id)).toBe(photo.sha256);
});

test.each([
  [29, 1],
  [31, 0],
])('%i days after its upload the phone holds %i file', async (dayCount, expectedCount) => {
  const { tech } = await createPendingPhoto();
  await syncWithPhotos(tech);
  const uploadedAt = new Date(Date.now() - dayCount * DAY_MS).toISOString();
  await tech.database.runStatement('UPDATE photoUploads SET uploadedAt = ?', [uploadedAt]);
  await tech.sync.uploadPhotos();
  expect(tech.services.files.contents.size).toBe(expectedCount);
});

test('a restored server that has the file is not sent it again', async () => {
  const { tech } = await createPendingPhoto();
  await syncWithPhotos(tech);
  await simulateNewEpoch(tech);
  const handleUpload = interceptUploads(tech);
  await tech.sync.uploadPhotos();
  expect(handleUpload).not.toHaveBeenCalled();
});

test('a restored server that lacks the file is sent it again', async () => {
  const { owner, tech, photo } = await createPendingPhoto();
  interceptUploads(tech).mockResolvedValueOnce(Response.json({ id: photo.id }));
  await syncWithPhotos(tech);
  await simulateNewEpoch(tech);
  await tech.sync.uploadPhotos();
  expect(await hashPhotoFile(owner, photo.id)).toBe(photo.sha256);
});

test('the 21st photo of a location is refused and leaves no file', async () => {
  const { tech, event, location } = await createPendingPhoto();
  for (let index = 1; index < 20; index++) await takePhoto(tech, event.id, location.id);
  await expect(takePhoto(tech, event.id, location.id)).rejects.toMatchObject({
    code: 'photo_limit',
  });
  expect(tech.services.files.contents.size).toBe(20);
});

test('a photo whose file cannot be written leaves no record', async () => {
  const { tech, event } = await createPendingPhoto();
  const { files } = tech.services;
  const { writeFile } = files;
  files.writeFile = (uri, bytes) =>
    uri.startsWith(files.documentDirectory)
      ? Promise.reject(new Error('ENOSPC'))
      : writeFile(uri, bytes);
  await expect(takePhoto(tech, event.id, null)).rejects.toMatchObject({ code: 'storage_failed' });
  expect(await countPhotos(tech.database, event.id, null)).toBe(0);
});

test('a photo deleted before its upload never leaves the phone', async () => {
  const { tech, photo } = await createPendingPhoto();
  const handleUpload = interceptUploads(tech);
  await deletePhoto(tech, photo.id);
  await syncWithPhotos(tech);
  expect(handleUpload).not.toHaveBeenCalled();
});

test('deleting the photo files of one user keeps those of another', async () => {
  const { owner, tech } = await createPendingPhoto();
  const { files } = tech.services;
  await deletePhotoFiles(files, owner.userId);
  expect(files.contents.size).toBe(1);
  await deletePhotoFiles(files, tech.userId);
  expect(files.contents.size).toBe(0);
});
