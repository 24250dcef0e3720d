import AsyncStorage from '@react-native-async-storage/async-storage';
import { ResultAsync } from 'neverthrow';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';

import { type Fault, faultFrom } from '@/core/faults';
import { MATERIALS } from '@/roadway/materials';
import { STATION_STYLES } from '@/roadway/stations';

import type { Repository } from '../domain/repository';

const smallValuesSchema = z.object({
  stationEntryMode: z.catch(z.enum(STATION_STYLES), 'autoPlus'),
  lastMaterial: z.catch(z.enum(MATERIALS), 'asphalt'),
  preparedBy: z.catch(z.string(), ''),
});

type SmallValues = Readonly<z.infer<typeof smallValuesSchema>>;

interface Values extends SmallValues {
  /** Null until the user has chosen one. */
  readonly defaultDensityPct: number | null;
}

/** What new calculations start from. Saved ones never read it. */
export interface Preferences {
  readonly store: StoreApi<Values>;
  remember<Key extends keyof SmallValues>(
    key: Key,
    value: SmallValues[Key]
  ): ResultAsync<void, Fault>;
  setDefaultDensity(percent: number | null): ResultAsync<void, Fault>;
}

function createPreferences(
  repository: Repository,
  values: Values
): Preferences {
  const store = createStore<Values>(() => values);
  return {
    store,
    remember: (key, value) =>
      ResultAsync.fromPromise(
        AsyncStorage.setItem(key, value),
        faultFrom('settingFailed')
      ).map(() => store.setState({ [key]: value })),
    setDefaultDensity: (defaultDensityPct) =>
      repository
        .saveDefaultDensity(defaultDensityPct)
        .map(() => store.setState({ defaultDensityPct })),
  };
}

export function loadPreferences(
  repository: Repository
): ResultAsync<Preferences, Fault> {
  const smallValues = ResultAsync.fromPromise(
    AsyncStorage.multiGet(Object.keys(smallValuesSchema.shape)),
    faultFrom('storageUnavailable')
  ).map((pairs) => smallValuesSchema.parse(Object.fromEntries(pairs)));

  return ResultAsync.combine([
    smallValues,
    repository.loadDefaultDensity(),
  ]).map(([small, defaultDensityPct]) =>
    createPreferences(repository, { ...small, defaultDensityPct })
  );
}
