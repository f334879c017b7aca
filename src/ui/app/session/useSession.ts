import { useStore } from 'zustand';
import type { Session } from '@data/session/sessionStore';
import { useServices } from '@ui/app/ServicesContext';

export function useSession<Value>(selectValue: (session: Session) => Value): Value {
  return useStore(useServices().sessionStore, selectValue);
}
