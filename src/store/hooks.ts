import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Workspace } from '../commands/Workspace';
import type { Account } from '../domain/records';
import type { DeviceServices } from '../services/DeviceServices';
import type { AppDispatch, RootState } from './store';

interface SignedInContextValue {
  workspace: Workspace;
  account: Account;
}

export const ServicesContext = createContext<DeviceServices | null>(null);
export const SignedInContext = createContext<SignedInContextValue | null>(null);

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext.');
  return services;
}

function useSignedInContext(): SignedInContextValue {
  const value = use(SignedInContext);
  if (value === null) throw new Error('This hook requires a signed-in user.');
  return value;
}

export function useWorkspace(): Workspace {
  return useSignedInContext().workspace;
}

export function useAccount(): Account {
  return useSignedInContext().account;
}
