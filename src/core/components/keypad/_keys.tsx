import type { ReactNode } from 'react';

import type { Pad } from '../../pad/pad-store';
import type { Tap } from '../../taps/second-tap';
import { words } from '../../words';
import { Glyph } from '../glyph';
import { Label } from '../label';

export interface PadKey extends Pick<Tap, 'once'> {
  readonly id: string;
  readonly look: 'digit' | 'command' | 'next';
  readonly face: ReactNode;
  readonly spoken?: string;
  readonly act: (pad: Pad) => void;
}

/** The keypad is this many cells across, and as many down. */
export const CELLS = 4;

/** Rows of equal cells. A key may fill several, and the spare one may be empty. */
export type Grid = readonly (readonly (PadKey | null)[])[];

function typing(character: string): PadKey {
  return {
    id: character,
    look: 'digit',
    face: <Label size="key">{character}</Label>,
    act: (pad) => pad.target()?.type(character),
  };
}

const POINT: PadKey = {
  ...typing('.'),
  id: 'point',
  spoken: words.keypad.point,
};

const HIDE: PadKey = {
  id: 'hide',
  look: 'command',
  face: <Glyph name="hideKeys" />,
  spoken: words.keypad.hide,
  act: (pad) => pad.close(),
};

const ERASE: PadKey = {
  id: 'back',
  look: 'command',
  face: <Glyph name="erase" size="l" />,
  spoken: words.keypad.erase,
  act: (pad) => pad.target()?.erase(),
};

const NEXT: PadKey = {
  id: 'next',
  look: 'next',
  face: (
    <Label size="pinnedRow" tone="onBrand" strong>
      {words.keypad.next}
    </Label>
  ),
  once: true,
  act: (pad) => pad.target()?.next(),
};

/** Plus for a station, ABC for a number with letters, or a value to use again. */
export type SpareKey =
  | { readonly kind: 'plus' | 'letters' }
  | { readonly kind: 'same'; readonly text: string };

function spareKeyOf(spare: SpareKey): PadKey {
  switch (spare.kind) {
    case 'plus':
      return { ...typing('+'), id: 'plus', look: 'command' };
    case 'letters':
      return {
        id: 'letters',
        look: 'command',
        face: (
          <Label size="pinnedRow" strong>
            {words.keypad.letters}
          </Label>
        ),
        act: (pad) => pad.target()?.switchToLetters(),
      };
    case 'same':
      return {
        id: 'same',
        look: 'command',
        face: (
          <>
            <Label size="pinnedCaption">{words.keypad.same}</Label>
            <Label size="pinnedRow" strong>
              {spare.text}
            </Label>
          </>
        ),
        spoken: `${words.keypad.sameAgain}, ${spare.text}`,
        act: (pad) => pad.target()?.fill(spare.text),
      };
  }
}

const UPPER_ROWS: Grid = [
  [...[...'123'].map(typing), HIDE],
  [...[...'456'].map(typing), ERASE],
  [...[...'789'].map(typing), NEXT],
];
const ZERO = typing('0');

export function gridWith(spare?: SpareKey): Grid {
  return [...UPPER_ROWS, [POINT, ZERO, spare ? spareKeyOf(spare) : null, NEXT]];
}
