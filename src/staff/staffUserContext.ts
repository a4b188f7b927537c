import { createContext, useContext } from 'react';
import type { StaffUser } from '../api/types';

export const StaffUserContext = createContext<StaffUser | null>(null);

export function useStaffUser(): StaffUser {
  const user = useContext(StaffUserContext);
  if (!user) {
    throw new Error('useStaffUser requires a StaffGate ancestor');
  }
  return user;
}
