import { okAsync, type ResultAsync } from 'neverthrow';

import type { Fault } from '@/core/faults';
import { dateAndTimeOf } from '@/core/helpers/dates';
import { newId } from '@/core/helpers/new-id';
import { mapValues } from '@/core/helpers/records';
import { words } from '@/core/words';
import { SOLID_MAT_PCT } from '@/roadway/materials';

import type { Bar, Draft } from '../../domain/draft';
import { formValuesOf, inputsOf } from '../../domain/form-values';
import {
  type Inputs,
  type Template,
  type Tool,
  type ToolId,
  toolWithId,
} from '../../domain/tool';
import type { Services } from '../services';
import type { Identity } from './editor';

/** An editor's route parameters. With none, it starts blank. */
export type EditorParams = {
  readonly id?: string;
  readonly draft?: string;
  readonly template?: string;
};

/** Where an editor starts from. */
export interface InitialState {
  readonly toolId: ToolId;
  readonly identity: Identity;
  readonly inputs: Inputs;
  readonly bar: Bar | null;
  readonly barValues: Draft['body']['barValues'];
  readonly draftId: string;
  /** The inputs come from a draft, so they are unsaved from the start. */
  readonly resumed: boolean;
  readonly notice: string | null;
  readonly focus?: string;
}

function startingOn(toolId: ToolId, inputs: Inputs): InitialState {
  const createdAt = new Date().toISOString();
  return {
    toolId,
    identity: { id: newId(), createdAt, savedAt: null },
    inputs,
    bar: null,
    barValues: {},
    draftId: newId(),
    resumed: false,
    notice: null,
  };
}

function startNew(
  { preferences }: Services,
  tool: Tool,
  template: Template | null
): InitialState {
  const { defaultDensityPct, lastMaterial, stationEntryMode } =
    preferences.store.getState();
  const inputs = {
    material: lastMaterial,
    density: defaultDensityPct ?? SOLID_MAT_PCT,
    ...tool.defaults?.(new Date().toISOString()),
    ...template?.values,
  };
  const densityUnchosen =
    defaultDensityPct === null || template?.values.densityUnchosen === true;
  const record = {
    inputs: { ...inputs, densityUnchosen },
    rows: mapValues(tool.rowTables, (_, kind) => template?.rows?.[kind] ?? []),
  };
  return {
    ...startingOn(tool.id, inputsOf(tool, record, stationEntryMode)),
    focus: template?.focus,
  };
}

function openSaved(
  { repository, preferences, tools }: Services,
  id: string
): ResultAsync<InitialState, Fault> {
  const style = preferences.store.getState().stationEntryMode;
  return repository.load(id).andThen((record) =>
    repository.listDrafts().map((drafts) => {
      const tool = toolWithId(tools, record.tool);
      const draft = drafts.find(({ summary }) => summary?.calcId === id);
      return {
        ...startingOn(tool.id, inputsOf(tool, record, style)),
        identity: {
          id,
          createdAt: record.createdAt,
          savedAt: record.updatedAt,
        },
        notice: draft?.summary
          ? words.editor.olderDraft(dateAndTimeOf(draft.summary.updatedAt))
          : null,
      };
    })
  );
}

function asCopy(tool: Tool, copy: InitialState): InitialState {
  const { inputs, notice } = copy;
  const change = tool.asCopy?.(inputs.values);
  if (!change) return copy;
  const values = { ...inputs.values, ...change.values };
  return {
    ...copy,
    inputs: {
      ...inputs,
      values: formValuesOf(tool.fields, values, inputs.stationStyle),
    },
    notice: `${notice} ${change.notice}`,
  };
}

/** Edits to a record that has been saved again since must not overwrite it. */
function resume(
  { repository, tools }: Services,
  draftId: string
): ResultAsync<InitialState, Fault> {
  return repository.loadDraft(draftId).andThen((draft) => {
    const { bar, barValues, savedAt, rows, stationStyle } = draft.body;
    const tool = toolWithId(tools, draft.tool);
    const values = formValuesOf(tool.fields, draft.body.values, stationStyle);
    return repository
      .load(draft.calcId)
      .map(({ updatedAt }) => (updatedAt === savedAt ? 'same' : 'changed'))
      .orElse(({ kind }) =>
        okAsync(kind === 'recordMissing' ? 'none' : 'changed')
      )
      .map((record) => ({
        toolId: draft.tool,
        identity: {
          id: record === 'changed' ? newId() : draft.calcId,
          createdAt: draft.createdAt,
          savedAt: record === 'same' ? savedAt : null,
        },
        inputs: { values, rows, stationStyle, typing: null },
        bar,
        barValues,
        draftId,
        resumed: true,
        notice: record === 'changed' ? words.editor.resumedAsCopy : null,
      }))
      .map((state) => (state.notice === null ? state : asCopy(tool, state)));
  });
}

export function loadInitialState(
  services: Services,
  tool: Tool,
  params: EditorParams
): ResultAsync<InitialState, Fault> {
  if (params.id) return openSaved(services, params.id);
  if (params.draft) return resume(services, params.draft);
  const { template } = services.handoff.getState();
  return okAsync(startNew(services, tool, params.template ? template : null));
}
