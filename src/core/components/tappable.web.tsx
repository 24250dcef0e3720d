import type { KeyboardEvent, ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { KEEPS_FOCUS } from '../helpers/keeps-focus';
import { usePress } from '../taps/use-press';
import { SCALES } from '../tokens';
import type { TappableProps } from './tappable.types';

// With an animated `Pressable` for each control, a day takes a sixth longer to
// open. The browser shows a press with no script at all.
document.head.append(
  Object.assign(document.createElement('style'), {
    textContent: `
      [data-tappable=true] {
        cursor: pointer;
        touch-action: manipulation;
        -webkit-user-select: none;
        user-select: none;
        transition: opacity ${SCALES.time.fade}ms;
      }
      [data-tappable=true]:active {
        opacity: ${SCALES.fadedOpacity};
        transition: none;
      }
      /* A disabled button hears no mousedown, so it could not keep a field's focus. */
      [data-tappable=false] {
        pointer-events: none !important;
      }
      /* A fading key would repaint all through the next one's frame. */
      [data-tappable=true][data-repeats] {
        transition: none;
      }`,
  })
);

/** Only a real button clicks itself from the keyboard. */
function clickByKey(event: KeyboardEvent<HTMLElement>): void {
  const { currentTarget, key, repeat, target } = event;
  if (target !== currentTarget || (key !== 'Enter' && key !== ' ')) return;
  event.preventDefault();
  if (!repeat) currentTarget.click();
}

/** Whatever can be tapped. It fades while pressed. */
export function Tappable({
  role = 'button',
  disabled,
  onPress,
  repeats,
  ...rest
}: TappableProps): ReactNode {
  const { dataSet } = usePress({ ...rest, repeats });
  const browserProps = {
    ...KEEPS_FOCUS,
    dataSet: { ...dataSet, tappable: !disabled },
    onKeyDown: role === 'button' ? undefined : clickByKey,
    onClick(event: GestureResponderEvent): void {
      event.stopPropagation();
      if (!disabled) onPress?.(event);
    },
  };
  return (
    <View
      role={role}
      aria-disabled={disabled ?? undefined}
      tabIndex={disabled ? -1 : 0}
      {...browserProps}
      {...rest}
    />
  );
}
