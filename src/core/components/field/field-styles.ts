import { tokenStyles } from '../../tokens';
import { STRONG, TYPE_SCALE } from '../../tokens/type-scale';

export const useFieldStyles = tokenStyles(({ color, corner, size, space }) => ({
  box: {
    minHeight: size.field,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.field,
  },
  // An outline thickens the border without moving anything.
  active: {
    borderColor: color.blue,
    outlineColor: color.blue,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  invalid: { borderColor: color.error, outlineColor: color.error },
  text: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  input: {
    ...TYPE_SCALE.body.style,
    padding: 0,
    // Android's own padding makes the text taller than its line, and scroll.
    includeFontPadding: false,
    color: color.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Out of the flow, a change of text does not lay the whole form out again.
  overlaid: { position: 'absolute', width: '100%', height: '100%' },
  figure: STRONG,
  tall: {
    minHeight: size.key + space.l,
    maxHeight: 3 * size.target,
    textAlignVertical: 'top',
  },
  done: { alignSelf: 'flex-end', marginLeft: space.s },
}));
