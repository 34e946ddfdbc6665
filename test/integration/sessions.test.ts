import { readLatestCode } from '../../dev/logins/inboxClient';
import { signInTestUser } from '../../dev/logins/signIn';
import { addPhoto } from '../../src/commands/photos/addPhoto';
import { sendCode, verifyCode } from '../../src/commands/session/emailCodes';
import * as membership from '../../src/commands/session/membership';
import { readStoredSession } from '../../src/commands/session/storedSession';
import { createLab } from '../../src/commands/team/createLab';
import {
  changeMemberRole,
  inviteUser,
  revokeDevice,
  setMemberActive,
} from '../../src/commands/team/teamRequests';
import type { Workspace } from '../../src/commands/Workspace';
import { listLabs } from '../../src/database/organization';
import { queryApi } from '../../src/store/queryApi';
import { completeSignIn, restoreSession, signOut } from '../../src/store/sessionThunks';
import { type AppDispatch, createAppStore, type Runtime } from '../../src/store/store';
import { getOriginalUri } from '../../src/sync/photoFiles';
import { createFakeServices } from '../fakes/services';
import { dropNextReply } from '../support/dropNextReply';
import { buildEmail, createOrganization } from '../support/organization';
import { type Phone, syncPhones } from '../support/phone';
import { createPlan } from '../support/plan';
import { getSharedServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const runtimes: Runtime[] = [];

afterEach(() => Promise.all(runtimes.splice(0).map((runtime) => runtime.workspace?.close())));

async function startStore({ services }: Phone) {
  const runtime: Runtime = { services, workspace: null };
  runtimes.push(runtime);
  const store = createAppStore(runtime);
  const dispatch = store.dispatch as AppDispatch;
  await dispatch(restoreSession());
  async function signIn(email: string) {
    const login = { email, displayName: 'Lee Park' };
    await dispatch(
      completeSignIn(await signInTestUser(services, getSharedServer().inboxUrl, login)),
    );
    await runtime.workspace!.sync.syncNow();
  }
  return { dispatch, getState: store.getState, getWorkspace: () => runtime.workspace!, signIn };
}

async function queueLabs(workspace: Workspace, count: number) {
  for (let index = 0; index < count; index++) {
    await createLab(workspace, { name: 'Queued', contactEmail: 'lab@example.com' });
  }
}

async function countQueuedLabs({ sync, database }: Workspace) {
  await sync.syncNow();
  return (await listLabs(database)).filter((lab) => lab.name === 'Queued').length;
}

async function startOfflineManager(itemCount: number) {
  const { owner, addMember } = await createOrganization();
  const manager = await addMember('pm');
  manager.services.network.setOnline(false);
  await queueLabs(manager, itemCount);
  return { owner, manager, app: await startStore(manager), ...manager.getSession() };
}

test('case 11: work continues after the token ends, and all 40 items sync after sign-in', async () => {
  const { owner, manager, app, account, deviceId } = await startOfflineManager(39);
  await revokeDevice(owner, deviceId);
  manager.services.network.setOnline(true);
  await waitUntil(() => app.getState().sync.errorCode === 'unauthenticated');
  await queueLabs(app.getWorkspace(), 1);
  expect(app.getState().sync).toMatchObject({ pendingCount: 40, failedCount: 0 });
  await app.signIn(account.email);
  expect(app.getState().sync).toMatchObject({ pendingCount: 0, failedCount: 0, errorCode: null });
  expect(await countQueuedLabs(owner)).toBe(40);
});

test("case 12: a second user neither sees nor sends the first user's work, which syncs later", async () => {
  const { owner, manager, app, account, deviceId } = await startOfflineManager(3);
  const secondEmail = buildEmail('Lee');
  await inviteUser(owner, { email: secondEmail, role: 'pm' });
  await revokeDevice(owner, deviceId);
  manager.services.network.setOnline(true);
  await app.signIn(secondEmail);
  expect(app.getState().session.account?.email).toBe(secondEmail);
  expect([await countQueuedLabs(app.getWorkspace()), await countQueuedLabs(owner)]).toEqual([0, 0]);
  await app.dispatch(signOut({ isDataLossConfirmed: false }));
  await app.signIn(account.email);
  expect(await countQueuedLabs(owner)).toBe(3);
});

test('the work of a deactivated user syncs after reactivation', async () => {
  const { owner, manager, app } = await startOfflineManager(2);
  await setMemberActive(owner, manager.userId, false);
  manager.services.network.setOnline(true);
  await waitUntil(() => app.getState().sync.errorCode === 'unauthenticated');
  await setMemberActive(owner, manager.userId, true);
  await app.getWorkspace().sync.syncNow();
  expect(await countQueuedLabs(owner)).toBe(2);
});

test('a sync replaces a token that is over a day old', async () => {
  const { owner } = await createOrganization();
  const { token } = owner.getSession();
  owner.services.clock.advanceTime(25 * 3_600_000);
  const app = await startStore(owner);
  await waitUntil(async () => (await readStoredSession(owner.services))?.token !== token);
  expect(app.getWorkspace().getSession()).toEqual(await readStoredSession(owner.services));
});

test('a refresh reply that arrives after sign-out does not restore the session', async () => {
  const { manager, app } = await startOfflineManager(0);
  const { network, clock } = manager.services;
  let refreshReply: Response | undefined;
  network.setInterceptor(async (request, sendRequest) => {
    if (!request.url.endsWith('/auth/refresh')) return sendRequest();
    refreshReply = await sendRequest();
    await app.dispatch(signOut({ isDataLossConfirmed: false }));
    return refreshReply;
  });
  clock.advanceTime(25 * 3_600_000);
  network.setOnline(true);
  await waitUntil(() => refreshReply?.bodyUsed);
  expect(await readStoredSession(manager.services)).toBeNull();
});

test('a pulled role change updates the stored account', async () => {
  const { owner, lab, addMember } = await createOrganization();
  const tech = await addMember('tech');
  await changeMemberRole(owner, tech.userId, { role: 'lab', labId: lab.id });
  const app = await startStore(tech);
  await waitUntil(() => app.getState().session.account?.role === 'lab');
  expect((await readStoredSession(tech.services))?.account.labId).toBe(lab.id);
});

test('sign-out is refused while an item is unsynced', async () => {
  const { app } = await startOfflineManager(1);
  const result = app.dispatch(signOut({ isDataLossConfirmed: false }));
  await expect(result).rejects.toMatchObject({ code: 'unsynced_work' });
});

test('sign-out deletes a photo that is not uploaded only after confirmation', async () => {
  const { owner } = await createOrganization();
  const { files, network, photoLibrary } = owner.services;
  const { event } = await createPlan(owner, []);
  const [sourceUri] = await photoLibrary.pickPhotos();
  const photo = await addPhoto(owner, {
    eventId: event.id,
    locationId: null,
    sourceUri: sourceUri!,
    position: null,
  });
  const uri = getOriginalUri(files, owner.userId, photo.id);
  await syncPhones(owner);
  network.setOnline(false);
  const app = await startStore(owner);
  await expect(app.dispatch(signOut({ isDataLossConfirmed: false }))).rejects.toThrow();
  expect(await files.hasFile(uri)).toBe(true);
  await app.dispatch(signOut({ isDataLossConfirmed: true }));
  expect(await files.hasFile(uri)).toBe(false);
});

test('an offline sign-out leaves no database, token, PIN verifier or cached query', async () => {
  const { manager, app, account } = await startOfflineManager(1);
  const request = {
    cacheKey: account.id,
    source: 'server',
    loadData: async () => account,
  } as const;
  await app.dispatch(queryApi.endpoints.run.initiate(request));
  await app.dispatch(signOut({ isDataLossConfirmed: true }));
  expect(manager.services.databases.files.size).toBe(0);
  expect([...manager.services.secureStore.items.keys()]).toEqual(['installationId']);
  expect(JSON.stringify(app.getState())).not.toContain(account.id);
});

test('an online sign-out revokes the token', async () => {
  const { owner } = await createOrganization();
  await (await startStore(owner)).dispatch(signOut({ isDataLossConfirmed: false }));
  expect((await owner.api.GET('/me')).response.status).toBe(401);
});

test('creating an organization can be repeated after a lost reply', async () => {
  const { apiUrl, inboxUrl } = getSharedServer();
  const services = createFakeServices(apiUrl);
  const email = buildEmail('Maya');
  await sendCode(services, email);
  const session = await verifyCode(services, email, await readLatestCode(inboxUrl, email));
  dropNextReply(services);
  await expect(membership.createOrganization(services, session, 'Bayview')).rejects.toThrow();
  expect((await membership.createOrganization(services, session, 'Bayview')).role).toBe('owner');
});
