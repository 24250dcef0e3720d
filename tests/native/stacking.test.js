// The guard that every other native test runs under.
import { render } from '@testing-library/react-native';
import { ScrollView, Text, TextInput, View } from 'react-native';

import { watchStacking } from '../support/stacking';

const INPUT = <TextInput testID="width" />;

function movedBy(before, after, child = INPUT) {
  const page = (props) => (
    <View {...props}>
      <View>{child}</View>
    </View>
  );
  const { look, moved } = watchStacking();
  const { rerender, UNSAFE_root: root } = render(page(before));
  look(root);
  rerender(page(after));
  look(root);
  return moved;
}

test.each([
  { style: { pointerEvents: 'none' } },
  { pointerEvents: 'box-only' },
  { style: [{ flex: 1 }, { opacity: 0.6 }] },
  { style: { transform: [{ scale: 2 }] } },
  { style: { overflow: 'hidden' } },
  { style: { zIndex: 0 } },
  { style: { display: 'none' } },
  { style: { shadowColor: '#000000' } },
  { 'aria-hidden': true },
  { accessible: true },
  { onTouchStart() {} },
])(
  '%o moves an input as it comes or goes, unless the view is kept',
  (props) => {
    const moved = ['width has a new native parent'];
    expect(movedBy({}, props)).toEqual(moved);
    expect(movedBy(props, {})).toEqual(moved);
    const kept = { collapsable: false };
    expect(movedBy(kept, { ...kept, ...props })).toEqual([]);
  }
);

test('a scroll view counts, and text, colours and borders do not', () => {
  const faded = { style: { opacity: 0.5 } };
  expect(movedBy({}, faded, <ScrollView testID="log" />)).toEqual([
    'log has a new native parent',
  ]);
  expect(movedBy({}, faded, <Text>12</Text>)).toEqual([]);
  const painted = { style: { backgroundColor: 'red', borderWidth: 1 } };
  expect(movedBy({}, painted)).toEqual([]);
});
