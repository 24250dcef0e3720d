// Fabric flattens a view that forms no stacking context, and gives its children
// to the nearest one that does. So when a view starts or stops forming one, all
// that it holds is moved: an input loses its focus, and a list its place. Jest
// has no native views, so this applies the rule of `ViewShadowNode.cpp` to props.
import { Platform, processColor, StyleSheet } from 'react-native';

const HOLDS_STATE = /TextInput|ScrollView/;
const LISTENS = new RegExp(
  '^on((Start|Move)ShouldSetResponder(Capture)?|Responder\\w+|' +
    'ShouldBlockNativeResponder|Touch(Start|Move|End|Cancel)|Click(Capture)?|' +
    'Pointer(Enter|Move|Leave|Over|Out|Down|Up)(Capture)?|(Got|Lost)PointerCapture)$'
);

const differs = (value, usual) => (value ?? usual) !== usual;

function formsStackingContext({ style, ...given }) {
  const props = { ...given, ...StyleSheet.flatten(style) };
  return [
    props.collapsable === false,
    ['none', 'box-only'].includes(props.pointerEvents),
    props.nativeID ?? props.id,
    props.accessible,
    differs(props.opacity, 1),
    props.transform?.length,
    typeof props.zIndex === 'number' && props.position !== 'static',
    props.display === 'none',
    differs(props.overflow, 'visible'),
    Object.keys(given).some((name) => LISTENS.test(name) && given[name]),
    processColor(props.shadowColor) >>> 24,
    props['aria-hidden'] ?? props.accessibilityElementsHidden,
    props['aria-modal'] ?? props.accessibilityViewIsModal,
    differs(props.importantForAccessibility, 'auto'),
    props.removeClippedSubviews,
    differs(props.cursor, 'auto'),
    props.filter?.length,
    differs(props.mixBlendMode, 'normal'),
    props.isolation === 'isolate',
    Platform.OS === 'android' && differs(props.elevation, 0),
    props.experimental_accessibilityOrder?.length,
  ].some(Boolean);
}

/** Give `look` the tree after each commit. `moved` names what a phone would move. */
export function watchStacking() {
  const formed = new WeakMap();
  const moved = [];

  /** Returns the names of the inputs and scroll views at or under `node`. */
  function visit(node, parentKeepsChildren) {
    if (typeof node === 'string') return [];
    const { type, props, children } = node;
    const native = typeof type === 'string';
    const keeps = native
      ? props.collapsableChildren === false
      : parentKeepsChildren;
    const held = children.flatMap((child) => visit(child, keeps));
    if (type === 'View') {
      const forms = parentKeepsChildren || formsStackingContext(props);
      if (formed.get(node) === !forms)
        moved.push(...held.map((name) => `${name} has a new native parent`));
      formed.set(node, forms);
    }
    return native && HOLDS_STATE.test(type)
      ? [props.testID ?? type, ...held]
      : held;
  }

  return { moved, look: (root) => void visit(root, false) };
}
