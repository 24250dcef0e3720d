import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/button';
import { Glyph } from '../components/glyph';
import { Label } from '../components/label';
import { Tappable } from '../components/tappable';
import { KEEPS_FOCUS } from '../helpers/keeps-focus';
import { present } from '../helpers/lists';
import { tokenStyles } from '../tokens';
import { words } from '../words';
import { Frosted } from './_frosted';
import { type Toast, useFeedback } from './feedback-store';

export function ToastCard({ toast }: { readonly toast: Toast }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const feedback = useFeedback();
  const { action, message, onDetails, title, tone } = toast;
  const buttons = present([
    onDetails && {
      id: 'toast-details',
      label: words.faultDetails.show,
      run: onDetails,
    },
    action && { id: 'toast-action', ...action },
  ]);

  return (
    <View style={[styles.place, { top }]}>
      <View
        style={[styles.card, (message || action) && styles.full]}
        {...KEEPS_FOCUS}
      >
        <Frosted testID="toast" role="alert" style={styles.content}>
          <Tappable style={styles.body} onPress={() => feedback.toast(null)}>
            <Glyph
              name={tone === 'error' ? 'error' : 'done'}
              tone={tone === 'error' ? 'error' : 'green'}
            />
            <View style={styles.text}>
              <Label size="pinnedRow" strong>
                {title}
              </Label>
              {message ? <Label size="pinnedCaption">{message}</Label> : null}
            </View>
          </Tappable>
          {buttons.map(({ id, label, run }) => (
            <Button
              key={id}
              testID={id}
              label={label}
              pinned
              onPress={() => {
                feedback.toast(null);
                run();
              }}
            />
          ))}
        </Frosted>
      </View>
    </View>
  );
}

const useStyles = tokenStyles(({ size, space }) => ({
  // The left inset keeps the back button within reach.
  place: {
    position: 'absolute',
    left: space.gutter + space.m + size.target,
    right: space.s,
    paddingTop: space.s,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: { maxWidth: size.column },
  full: { width: '100%' },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.s,
    columnGap: space.s,
  },
  body: {
    flexGrow: 1,
    flexBasis: size.target * 3.5,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  text: { flex: 1 },
}));
