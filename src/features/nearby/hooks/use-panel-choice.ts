import { createStore, useStore } from 'zustand';

import { perServices } from '@/services/per-services';
import { useServices } from '@/services/services-context';

import type { ShortcutId } from '../core/shortcuts';

type PanelChoice = ShortcutId | 'matches';

// Never saved: every launch opens on the emergency rooms.
const choiceStoreOf = perServices(() => createStore<PanelChoice>(() => 'emergency'));

/** What the map's panel lists: one of the shortcuts, or the filter's matches. */
export function usePanelChoice(): [PanelChoice, (choice: PanelChoice) => void] {
  const store = choiceStoreOf(useServices());
  return [useStore(store), store.setState];
}
