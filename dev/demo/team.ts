import { createLab } from '../../src/commands/team/createLab';
import { inviteUser } from '../../src/commands/team/teamRequests';
import type { Lab } from '../../src/domain/records';
import type { Role } from '../../src/domain/roles';
import { type Phone, signInPhone, syncPhones } from '../../test/support/phone';
import type { ServerAddresses } from '../../test/support/testServer';
import { buildDemoLogin } from '../logins/demoLogins';

export interface DemoTeam {
  phones: Record<Role, Phone>;
  lab: Lab;
  /** Sets the wall clock of every phone. */
  setTime(time: Date): void;
  advanceMinutes(minutes: number): void;
  /** Syncs at the true time, because the server flags a push from a wrong clock. */
  syncPhones(...phones: Phone[]): Promise<void>;
}

export async function createDemoTeam(server: ServerAddresses, domain: string): Promise<DemoTeam> {
  const organizationName = 'Northshore Environmental';
  const owner = await signInPhone({ ...buildDemoLogin('owner', domain), organizationName }, server);
  const lab = await createLab(owner, {
    name: 'Lakeshore Analytical',
    contactEmail: 'receiving@lakeshore.example',
  });
  await syncPhones(owner);

  async function addMember(role: Role): Promise<Phone> {
    const login = buildDemoLogin(role, domain);
    await inviteUser(owner, { email: login.email, role, labId: role === 'lab' ? lab.id : null });
    return signInPhone(login, server);
  }

  const phones = {
    owner,
    pm: await addMember('pm'),
    tech: await addMember('tech'),
    courier: await addMember('courier'),
    lab: await addMember('lab'),
  };
  await syncPhones(...Object.values(phones));
  let offsetMs = 0;

  function setOffset(newOffsetMs: number): void {
    offsetMs = newOffsetMs;
    for (const { services } of Object.values(phones)) services.clock.setWallOffset(offsetMs);
  }

  return {
    phones,
    lab,
    setTime: (time) => setOffset(time.getTime() - Date.now()),
    advanceMinutes: (minutes) => setOffset(offsetMs + minutes * 60_000),
    async syncPhones(...selectedPhones) {
      const previousOffsetMs = offsetMs;
      setOffset(0);
      await syncPhones(...selectedPhones);
      setOffset(previousOffsetMs);
    },
  };
}
