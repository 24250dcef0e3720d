import { createMemoryRepository } from '@/calculation/data/memory-repository';
import { loadPreferences } from '@/calculation/data/preferences';
import { createEditor } from '@/calculation/presentation/editor/create-editor';
import { loadInitialState } from '@/calculation/presentation/editor/initial-state';
import { createSaver } from '@/calculation/presentation/editor/saver';
import { createServices } from '@/calculation/presentation/services';
import { createFeedback } from '@/core/feedback/feedback-store';
import { YIELD_TOOL } from '@/features/yield/domain/tool';
import {
  finishRow,
  openRow,
  ROW_ENTRY,
} from '@/features/yield/presentation/commands/rows';
import { TOOLS } from '@/wiring/tools';

import { figuresIn } from './cases';
import { recordOf, valueOf } from './records';

const memoryRepository = () => createMemoryRepository(TOOLS);

/** An editor with no screen, driven by the commands that its buttons call. */
export async function open(repository, params = {}, tool = YIELD_TOOL) {
  const preferences = await valueOf(loadPreferences(repository));
  const services = createServices(TOOLS, repository, preferences);
  const initial = await valueOf(loadInitialState(services, tool, params));
  const rowEntry = tool === YIELD_TOOL ? ROW_ENTRY : undefined;
  const editor = createEditor({ tool, rowEntry }, initial, createFeedback());
  const saver = createSaver(editor, repository, initial.draftId);
  saver.watch();
  const toast = () => editor.feedback.store.getState().toast;

  function type(typed) {
    for (const [name, value] of Object.entries(typed)) {
      if (name in tool.barFields) editor.edit({ barValues: { [name]: value } });
      else if (name in tool.fields) editor.edit({ values: { [name]: value } });
      else throw new Error(`${tool.id} has no field ${name}`);
    }
  }

  return {
    ...{ repository, preferences, editor, saver, toast, type },
    state: () => ({
      ...editor.store.getState(),
      typed: { ...editor.form.getValues(), ...editor.barForm.getValues() },
    }),
    /** Answers the open question, and waits for whatever follows from it. */
    async answer(id) {
      const { answers, reply } = editor.feedback.store.getState().question;
      expect(answers.map((one) => one.id)).toContain(id);
      reply(id);
      for (let turn = 0; turn < 10; turn++) await Promise.resolve();
    },
    question: () => editor.feedback.store.getState().question,
    figures: () => figuresIn({ tool, ...editor.getInputs() }),
    undo: () => editor.store.getState().undo.run(),
    quantities: (kind) =>
      editor.store.getState().rows[kind].map(({ quantity }) => quantity),
    add(target, typed) {
      openRow(editor, target);
      type(typed);
      finishRow(editor);
    },
  };
}

/** Saves a case, and opens it. */
export async function openCase(values, repository = memoryRepository()) {
  await repository.save(recordOf('a', values), 'none');
  return open(repository, { id: 'a' });
}
