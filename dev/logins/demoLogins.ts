import type { Role } from '../../src/domain/roles';
import type { TestLogin } from './signIn';

export const DEMO_DOMAIN = 'northshore.example';

export const DEMO_NAMES: Record<Role, string> = {
  tech: 'Ana Reyes',
  pm: 'Priya Nair',
  courier: 'Sam Ito',
  lab: 'Jo Okafor',
  owner: 'Maya Chen',
};

export function buildDemoLogin(role: Role, domain = DEMO_DOMAIN): TestLogin {
  const displayName = DEMO_NAMES[role];
  return { displayName, email: `${displayName.replace(/ .*/, '').toLowerCase()}@${domain}` };
}
