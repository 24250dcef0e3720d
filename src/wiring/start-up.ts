import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';
import type { Result } from 'neverthrow';

import { openDatabase } from '@/calculation/data/database';
import { loadPreferences } from '@/calculation/data/preferences';
import { createSqliteRepository } from '@/calculation/data/sqlite-repository';
import {
  createServices,
  type Services,
} from '@/calculation/presentation/services';
import type { Fault } from '@/core/faults';
import { FACES } from '@/core/tokens/type-scale';

import { preloadGestures } from './preload';
import { TOOLS } from './tools';

/** Opens storage and loads the fonts, side by side. */
export async function startUp(): Promise<Result<Services, Fault>> {
  const services = openDatabase()
    .map((database) => createSqliteRepository(database, TOOLS))
    .andThen((repository) =>
      loadPreferences(repository).map((preferences) =>
        createServices(TOOLS, repository, preferences)
      )
    );
  // Without Inter the system's face is used, which is no reason to stop.
  await loadAsync({
    [FACES.regular]: Inter_400Regular,
    [FACES.strong]: Inter_600SemiBold,
  }).catch(() => {});
  // Storage opens on another thread, and this one would only wait.
  preloadGestures();
  return services;
}
