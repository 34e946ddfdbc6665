import type { User } from './records';

export type Role = User['role'];

export const MANAGER_ROLES: readonly Role[] = ['owner', 'pm'];
export const FIELD_ROLES: readonly Role[] = [...MANAGER_ROLES, 'tech'];
export const ALL_ROLES: readonly Role[] = [...FIELD_ROLES, 'courier', 'lab'];
