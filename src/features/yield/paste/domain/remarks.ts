import { grouped, middleOf, mostly, present } from '@/core/helpers/lists';
import { agree } from '@/roadway/weights';

import { type Column, weighedIn } from './columns';
import { valuesOf } from './quantity';
import { says, wordsOf } from './vocabulary';

/** A note that only names a place, such as `left lane`, takes nothing back. */
const PLACE =
  /^\W*(cold (?=edge|joint)|left |right |center |turn |(in|out)side |([nsew]b|[lr]t?\d?) )?(edge|joint|lane|shoulder|ramp|turnout)$/i;
/** Under any heading: a load that came in or went to waste, or a credit. */
const AGAINST = /^(in|wasted?|return(ed)?|credit)$|^\$?[-(]\$?\d[\d,.]*\)?$/i;
const WORD = /[a-z]{3}/i;
const NONE = /^(n\/?a|none|no|[-–—]+)$/i;

/** For each row, what in a column puts it in doubt: a note, or words among numbers. */
function remarksIn({ name, fields, figures, holds }: Column): string[] {
  const numeric = mostly(fields, (field) => /\d/.test(field));
  const bare = mostly(fields, (field) => !WORD.test(field));
  const shared = fields.length > 1 && new Set(fields).size === 1;
  const lengths = fields.map((field) => wordsOf(field).length);
  const usual = middleOf(lengths) ?? 0;
  const named = mostly(fields, (field) => /^[A-Z]/.test(field));
  const whole = says(name, 'minus', 'void') ? 0 : 100;
  return fields.map((field, at) => {
    if (holds === 'share')
      return field &&
        parseFloat(field) !== whole &&
        says(name, 'minus', 'void', 'placed', 'load')
        ? name
        : '';
    // Whatever is no number among deductions may still be one.
    if (holds === 'waste' || holds === 'doubt')
      return figures[at] || NONE.test(field) ? '' : field;
    const warns = says(field, 'void', 'minus');
    if (holds === 'note')
      return PLACE.test(field) || (shared && !warns) ? '' : field;
    const worded = !/\d/.test(field) || (bare && WORD.test(field));
    const stray =
      (numeric && worded && !NONE.test(field)) ||
      says(field, 'void') ||
      // Among names, a phrase is a remark.
      (named &&
        (lengths[at] ?? 0) > usual + (/^[a-z]|[(]/.test(field) ? 0 : 2)) ||
      AGAINST.test(field);
    return stray && holds !== 'kind' ? field : '';
  });
}

/** For each row, any mark on its ticket number that most do not have. */
function marksIn({ fields }: Column): string[] {
  const forms = fields.map((field) => `#${field.replace(/\d+/g, '0')}`);
  const groups = grouped(forms, String);
  return forms.map((form) =>
    (groups.get(form) ?? []).length < forms.length / 2 ? form : ''
  );
}

/** For each row, whether its gross less its tare is not its net, as other rows' is. */
function misweighed(all: Column[], loads?: Column): string[] {
  const weighed = weighedIn(all);
  if (!weighed || !loads) return [];
  const [nets, given] = [valuesOf(weighed), valuesOf(loads)];
  const agrees = nets.map((net, at) => agree(net, given[at] ?? NaN));
  return agrees.map((same, at) =>
    !same && nets[at] && agrees.includes(true) ? weighed.name : ''
  );
}

/** For each row of a table, the words that keep it from counting unseen. */
export function remarksOf(
  others: Column[],
  ticket?: Column,
  loads?: Column
): (at: number) => string {
  const all = others.map(remarksIn);
  all.push(misweighed(others, loads));
  if (ticket) all.push(marksIn(ticket));
  return (at) => present(all.map((remarks) => remarks[at])).join(' ');
}
