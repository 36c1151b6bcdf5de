import { editPlace, type Edits, isLive, markExported, revertField } from '@modules/city/edits';
import type { EditableField, EditableValues, LocalEdit, Place } from '@modules/city/model';
import { useStore } from 'zustand';

import { perServices } from '@/services/per-services';
import { useServices } from '@/services/services-context';

import { cityStoreOf, opened } from '../storage/city-store';

/** Each is one transaction, and rejects with nothing changed if it cannot be stored. */
export interface EditActions {
  /** Stores the values that differ from those shown. */
  readonly save: (placeId: string, values: Partial<EditableValues>) => Promise<void>;
  readonly revert: (placeId: string, field: EditableField) => Promise<void>;
  readonly markExported: (editIds: readonly string[]) => Promise<void>;
}

export const editActionsOf = perServices((services): EditActions => {
  const { changeEdits } = cityStoreOf(services).getState();
  return {
    save: (placeId, values) =>
      changeEdits((edits, publishedById) => {
        const published = publishedById.get(placeId);
        if (!published) throw new Error(`${placeId} is not in the dataset.`);
        return editPlace(edits, published, values, services);
      }),
    revert: (placeId, field) => changeEdits((edits) => revertField(edits, placeId, field)),
    markExported: (editIds) => changeEdits((edits) => markExported(edits, editIds)),
  };
});

export function useEditActions(): EditActions {
  return editActionsOf(useServices());
}

/** Every edit, the superseded too, oldest first. */
export function useEdits(): Edits {
  return useStore(cityStoreOf(useServices()), (store) => opened(store).edits);
}

/** The places by id as the steward published them, with no edit laid over them. */
export function usePublishedPlaces(): ReadonlyMap<string, Place> {
  return useStore(cityStoreOf(useServices()), (store) => opened(store).published.placeById);
}

/** The fields of a place that show the resident's own value, each with its edit. */
export function useEditedFields(placeId: string): ReadonlyMap<EditableField, LocalEdit> {
  const live = useEdits().filter((edit) => edit.placeId === placeId && isLive(edit));
  return new Map(live.map((edit) => [edit.field, edit]));
}
