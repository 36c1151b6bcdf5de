import { readStreetGraph } from '@modules/city/dataset-reader';
import { type Edits, isLive, overlayEdits } from '@modules/city/edits';
import { createWardFinder } from '@modules/city/geometry';
import type { Place } from '@modules/city/model';
import { createStore } from 'zustand';

import type { City } from '@/hooks/use-city';
import type { Database } from '@/services/databases';
import { perServices } from '@/services/per-services';

import { byId } from '../core/by-id';
import { summarizeUpdate, type UpdateSummary } from '../core/update-summary';
import { writeEdits } from './edit-table';
import { type DatasetFile, installDataset, type StoredCity } from './install-dataset';
import { loadCity } from './load-city';
import { DATABASE_FILE, inTransaction } from './transaction';

export interface OpenCity {
  readonly status: 'open';
  /** The dataset as the steward published it. */
  readonly published: City;
  readonly edits: Edits;
  /** With the edits laid over it. */
  readonly city: City;
}

export type CityState =
  | { readonly status: 'opening' | 'elsewhere' }
  | { readonly status: 'failed'; readonly cause: unknown }
  | OpenCity;

type EditsChange = (edits: Edits, publishedById: ReadonlyMap<string, Place>) => Edits;

interface CityStore {
  readonly state: CityState;
  /** Tries again to open the database. */
  readonly retry: () => void;
  /** Each write shows only once it is stored. It rejects, with nothing changed, if it cannot be. */
  readonly changeEdits: (change: EditsChange) => Promise<void>;
  readonly install: (file: DatasetFile) => Promise<UpdateSummary>;
}

export function opened({ state }: CityStore): OpenCity {
  if (state.status !== 'open') throw new Error('The city is not open.');
  return state;
}

function withEdits(published: City, edits: Edits): City {
  const places = overlayEdits(published.places, edits);
  return places === published.places
    ? published
    : { ...published, places, placeById: byId(places) };
}

function liveIds(edits: Edits): string {
  return edits.flatMap((edit) => (isLive(edit) ? edit.id : [])).join();
}

/** Starts to open the database when it is first called. */
export const cityStoreOf = perServices((services) => {
  const { databases } = services;
  let reader: Database;
  let lastTurn: Promise<unknown> = Promise.resolve();

  // A browser's SQLite has no locks, so nothing may touch the file while a write runs.
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = lastTurn.then(work, work);
    lastTurn = turn;
    return turn;
  }

  function show({ data, edits }: StoredCity): void {
    const published: City = {
      ...data,
      placeById: byId(data.places),
      wardById: byId(data.wards),
      wardAt: createWardFinder(data.wards),
      readStreetGraph: () => inTurn(() => readStreetGraph(reader.query)),
    };
    store.setState({
      state: { status: 'open', published, edits, city: withEdits(published, edits) },
    });
  }

  async function open(): Promise<void> {
    store.setState({ state: { status: 'opening' } });
    try {
      await databases.claim(() => store.setState({ state: { status: 'elsewhere' } }));
      reader ??= await databases.open(DATABASE_FILE);
      show(await loadCity(services, reader));
    } catch (cause) {
      store.setState({ state: { status: 'failed', cause } });
    }
  }

  async function changeEdits(change: EditsChange): Promise<void> {
    const before = opened(store.getState());
    const edits = change(before.edits, before.published.placeById);
    await inTransaction(databases, (database) => writeEdits(database, before.edits, edits));
    // An export changes no place, so the indexes that screens built over the places can stay.
    const samePlaces = liveIds(edits) === liveIds(before.edits);
    const city = samePlaces ? before.city : withEdits(before.published, edits);
    store.setState({ state: { ...before, edits, city } });
  }

  async function install(file: DatasetFile): Promise<UpdateSummary> {
    const before = opened(store.getState());
    show(await installDataset(services, reader, file));
    return summarizeUpdate(before, opened(store.getState()));
  }

  const store = createStore<CityStore>(() => ({
    state: { status: 'opening' },
    retry: databases.restart ?? open,
    changeEdits: (change) => inTurn(() => changeEdits(change)),
    install: (file) => inTurn(() => install(file)),
  }));
  void open();
  return store;
});
