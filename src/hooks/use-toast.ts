import { createStore } from 'zustand';

import { perServices } from '@/services/per-services';
import { useServices } from '@/services/services-context';

export interface Toast {
  readonly message: string;
  readonly tone: 'success' | 'danger';
}

export const toastStoreOf = perServices(() =>
  createStore<{ toast: Toast | null }>(() => ({ toast: null }))
);

/** Returns a function that shows a passing message over whichever screen is open. */
export function useToast(): (message: string, tone?: Toast['tone']) => void {
  const store = toastStoreOf(useServices());
  return (message, tone = 'success') => store.setState({ toast: { message, tone } });
}
