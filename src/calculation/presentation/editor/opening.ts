import { okAsync, type ResultAsync } from 'neverthrow';

import type { Fault } from '@/core/faults';
import { dateAndTimeOf } from '@/core/helpers/dates';
import { newId } from '@/core/helpers/new-id';
import { words } from '@/core/words';
import { inFull } from '@/roadway/rounding';

import type { ToolId } from '../../domain/fields';
import { NO_ROWS } from '../../domain/rows';
import { typedFrom, typedWith, type Work } from '../../domain/typed';
import type { Services } from '../services';
import type { Opening } from './create-editor';

/** An editor's route parameters. With none, it starts blank. */
export type Source = {
  readonly id?: string;
  readonly draft?: string;
  readonly template?: string;
};

function startingOn(work: Work): Opening {
  return {
    identity: {
      id: newId(),
      createdAt: new Date().toISOString(),
      savedAt: null,
    },
    work,
    bar: null,
    draftId: newId(),
    resumed: false,
    notice: null,
  };
}

function blankWork({ preferences }: Services, tool: ToolId): Work {
  const { defaultDensityPct, lastMaterial, stationEntryMode } =
    preferences.store.getState();
  return {
    tool,
    typed: typedWith({
      material: lastMaterial,
      density: inFull(defaultDensityPct),
    }),
    rows: NO_ROWS,
    stationStyle: stationEntryMode,
    typing: null,
  };
}

function openSaved(
  { repository, preferences }: Services,
  id: string
): ResultAsync<Opening, Fault> {
  const stationStyle = preferences.store.getState().stationEntryMode;
  return repository.load(id).andThen(({ tool, inputs, rows, ...dates }) =>
    repository.listDrafts().map((drafts) => {
      const typed = typedFrom(inputs, stationStyle);
      const draft = drafts.find(({ summary }) => summary?.calcId === id);
      return {
        ...startingOn({ tool, typed, rows, stationStyle, typing: null }),
        identity: { id, createdAt: dates.createdAt, savedAt: dates.updatedAt },
        notice: draft?.summary
          ? words.editor.olderDraft(dateAndTimeOf(draft.summary.updatedAt))
          : null,
      };
    })
  );
}

/** Edits to a record that has been saved again since must not overwrite it. */
function resume(
  { repository }: Services,
  draftId: string
): ResultAsync<Opening, Fault> {
  return repository.loadDraft(draftId).andThen((draft) => {
    const { bar, savedAt, ...rest } = draft.body;
    return repository
      .load(draft.calcId)
      .map(({ updatedAt }) => updatedAt !== savedAt)
      .orElse((fault) => okAsync(fault.kind !== 'recordMissing'))
      .map((asCopy) => ({
        identity: {
          id: asCopy ? newId() : draft.calcId,
          createdAt: draft.createdAt,
          savedAt: asCopy ? null : savedAt,
        },
        work: { ...rest, tool: draft.tool, typing: null },
        bar,
        draftId,
        resumed: true,
        notice: asCopy ? words.editor.resumedAsCopy : null,
      }));
  });
}

export function loadOpening(
  services: Services,
  tool: ToolId,
  source: Source
): ResultAsync<Opening, Fault> {
  if (source.id) return openSaved(services, source.id);
  if (source.draft) return resume(services, source.draft);
  const template = source.template && services.handoff.getState().template;
  return okAsync(startingOn(template || blankWork(services, tool)));
}
