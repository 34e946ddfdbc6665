import type { StackNavigationProp } from '@react-navigation/stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import type { Role } from '../../domain/roles';
import type { terms } from '../../i18n/en/common';
import type { SqlExecutor } from '../../services/sqlite/SqlDatabase';

/** `routes/flows.ts` merges the routes of every flow into this interface. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
export interface RouteParams {}

export type AppNavigation = StackNavigationProp<{ [Name in keyof RouteParams]: RouteParams[Name] }>;

export interface ScreenProps<Name extends keyof RouteParams> {
  navigation: AppNavigation;
  route: { params: RouteParams[Name] };
}

export interface TabDefinition {
  name: keyof typeof terms.tab;
  icon: LucideIcon;
  roles: readonly Role[];
  component: ComponentType;
  countBadgeItems?(executor: SqlExecutor): Promise<number>;
}

/** The stack screens and the tabs of one directory under `screens/`. */
export interface Flow<Params> {
  screens: { [Name in keyof Params]: ComponentType<ScreenProps<Name & keyof RouteParams>> };
  tabs?: TabDefinition[];
}
