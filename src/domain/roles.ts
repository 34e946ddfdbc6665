import type { User } from './records';

export type Role = User['role'];

export const MANAGER_ROLES: readonly Role[] = ['owner', 'pm'];
export const ALL_ROLES: readonly Role[] = [...MANAGER_ROLES, 'tech', 'courier', 'lab'];
