import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Runtime, RuntimeState } from '../../core/runtime/runtime';
import { useRequiredContext } from './use-required-context';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useRuntimeState<Value>(selectValue: (state: RuntimeState) => Value): Value {
  return useStore(useRuntime().state, selectValue);
}
