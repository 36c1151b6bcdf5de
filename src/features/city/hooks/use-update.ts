import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';

import { perServices } from '@/services/per-services';
import { useServices } from '@/services/services-context';

import { UpdateError, type UpdateFault } from '../core/update-error';
import { runUpdate, type UpdateOutcome, type UpdateTrigger } from '../net/run-update';

export type UpdateStatus =
  | { readonly type: 'idle' | 'checking' | 'installing' }
  | { readonly type: 'downloading'; readonly share: number }
  | { readonly type: 'failed'; readonly fault: UpdateFault }
  | UpdateOutcome;

type StartUpdate = (trigger: UpdateTrigger, onSuccess?: (outcome: UpdateOutcome) => void) => void;

const UPDATES = { mutationKey: ['dataset-update'] };

const progressOf = perServices(() =>
  createStore<{ share: number | null }>(() => ({ share: null }))
);

/** The function does nothing while an update runs. */
export function useStartUpdate(): StartUpdate {
  const services = useServices();
  const client = useQueryClient();
  const progress = progressOf(services);
  const { mutate } = useMutation({
    ...UPDATES,
    onMutate: () => progress.setState({ share: null }),
    mutationFn: (trigger: UpdateTrigger) =>
      runUpdate(services, trigger, (share) => progress.setState({ share })),
    // Settings tells how the last update went, however much later it is opened.
    gcTime: Infinity,
  });
  return (trigger, onSuccess) => {
    if (client.isMutating(UPDATES) === 0) mutate(trigger, { onSuccess });
  };
}

/** Of the latest update since launch, whether a tap or the schedule began it. */
export function useUpdateStatus(): UpdateStatus {
  const { share } = useStore(progressOf(useServices()));
  const latest = useMutationState({ filters: UPDATES }).at(-1);
  if (!latest) return { type: 'idle' };
  const { status, data, error } = latest;
  if (status === 'success') return data as UpdateOutcome;
  if (status === 'error') {
    return { type: 'failed', fault: error instanceof UpdateError ? error.fault : 'storage' };
  }
  if (share === null) return { type: 'checking' };
  return share < 1 ? { type: 'downloading', share } : { type: 'installing' };
}
