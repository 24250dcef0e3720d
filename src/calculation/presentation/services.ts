import { createStore, type StoreApi } from 'zustand';

import { requiredContext } from '@/core/helpers/required-context';

import type { Preferences } from '../data/preferences';
import type { Report } from '../domain/report/report';
import type { Repository } from '../domain/repository';
import type { Template, Tool } from '../domain/tool';

/** What one screen hands to the next, where a URL cannot carry it. */
interface Handoff {
  readonly report: Report | null;
  readonly template: Template | null;
}

/** Built once at start, and handed to every screen. */
export interface Services {
  readonly tools: readonly Tool[];
  readonly repository: Repository;
  readonly preferences: Preferences;
  readonly handoff: StoreApi<Handoff>;
}

export function createServices(
  tools: readonly Tool[],
  repository: Repository,
  preferences: Preferences
): Services {
  const handoff = createStore<Handoff>(() => ({
    report: null,
    template: null,
  }));
  return { tools, repository, preferences, handoff };
}

export const [ServicesContext, useServices] =
  requiredContext<Services>('services');
