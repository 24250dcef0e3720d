import fc from 'fast-check';

import { mapValues } from '@/core/helpers/records';
import { TOOLS } from '@/wiring/tools';

import { inputsOf, NOW } from '../support/cases';
import { open } from '../support/editor';
import { sqliteRepository, valueOf } from '../support/records';

const text = fc
  .string({ unit: 'grapheme', maxLength: 5 })
  .map((one) => one.replaceAll('\0', ''));
const amount = fc
  .integer({ min: 1, max: 9_999_999 })
  .map((value) => value / 100);

function anyValue(field) {
  if (field.kind === 'choice') return fc.constantFrom(...field.options);
  if (field.initial === false) return fc.boolean();
  if (field.kind === 'station')
    return fc.oneof(amount.map(String), fc.constantFrom('', '12+5'));
  return field.kind === 'number' ? fc.oneof(amount.map(String), text) : text;
}

function anyCell({ def }) {
  if (def.type === 'nullable') return fc.option(anyCell(def.innerType));
  if (def.type === 'enum')
    return fc.constantFrom(...Object.values(def.entries));
  if (def.format === 'safeint') return fc.nat();
  if (def.type === 'number') return amount;
  return def.format === 'datetime' ? fc.constant(NOW) : text;
}

const anyRows = ({ schema: { shape }, most }) =>
  fc
    .array(fc.record(mapValues(shape, anyCell)), {
      minLength: 1,
      maxLength: Math.min(3, most),
    })
    .map((rows) =>
      rows.map((row, order) => ({
        ...row,
        id: `r${order}`,
        ...(shape.order && { order }),
      }))
    );

test.each(TOOLS)(
  'every field and row that $id declares survives a draft, Save and reopening',
  (tool) =>
    fc.assert(
      fc.asyncProperty(
        fc.record(mapValues(tool.fields, anyValue)),
        fc.record(mapValues(tool.rowTables, anyRows)),
        async (values, rows) => {
          const repository = await sqliteRepository();
          const first = await open(repository, {}, tool);
          first.editor.edit({ rows });
          first.editor.edit({ values });
          first.saver.flush();

          const [draft] = await valueOf(repository.listDrafts());
          const resumed = await open(repository, { draft: draft.id }, tool);
          expect(resumed.editor.getInputs()).toMatchObject({ values, rows });

          await resumed.saver.save();
          const { id } = resumed.state().identity;
          const reopened = await open(repository, { id }, tool);
          expect(reopened.editor.getInputs()).toMatchObject({ values, rows });
        }
      ),
      { numRuns: 25 }
    )
);

test('a draft holds its own tool’s fields and no other’s', async () => {
  const repository = await sqliteRepository();
  const app = await open(repository, {}, TOOLS[2]);
  app.type({ radius: '25' });
  app.saver.flush();
  const [{ id }] = await valueOf(repository.listDrafts());
  const { body } = await valueOf(repository.loadDraft(id));
  expect(body.values.radius).toBe('25');
  expect(JSON.stringify(body)).not.toMatch(/ticket|segment|loadSize/);
});

test('a case that names an unknown field is refused', () => {
  expect(() => inputsOf({ widht: '12' })).toThrow('no field widht');
});
