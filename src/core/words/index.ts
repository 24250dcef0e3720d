import { about, home, settings } from './app';
import { checks, more } from './checks';
import { common, editor, keypad, units } from './common';
import { distance } from './distance';
import { faultDetails, faults } from './faults';
import { choices, fields, misread, suspect } from './fields';
import { job, spreadsheet } from './job';
import { disclaimer, guide, topics } from './methods';
import { notes } from './notes';
import { paste } from './paste';
import { report, working } from './report';
import { finish, gate, road } from './road';
import { rows } from './rows';
import { turnout } from './turnout';
import { unitMistakes } from './unit-mistakes';
import { yieldCheck } from './yield';

/** Every word that the user reads. Figures arrive already formatted. */
export const words = {
  about,
  checks,
  choices,
  common,
  disclaimer,
  distance,
  editor,
  faultDetails,
  faults,
  fields,
  finish,
  gate,
  guide,
  home,
  job,
  keypad,
  misread,
  more,
  notes,
  paste,
  report,
  road,
  rows,
  settings,
  unitMistakes,
  spreadsheet,
  suspect,
  topics,
  turnout,
  units,
  working,
  yield: yieldCheck,
} as const;
