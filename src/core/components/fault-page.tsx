import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Fault } from '../faults';
import { tokenStyles } from '../tokens';
import { words } from '../words';
import { Action } from './action';
import { GlyphCircle } from './glyph-circle';
import { Label } from './label';
import { Ground, PageScroll } from './page';

interface FaultProps {
  readonly fault: Fault;
  readonly action: string;
  readonly onAction: () => void;
}

/** Says what went wrong and offers the next step. */
export function FaultMessage({
  fault,
  action,
  onAction,
}: FaultProps): ReactNode {
  const { title, message } = words.faults[fault];
  return (
    <View testID="fault" role="alert" style={useStyles().message}>
      <GlyphCircle mark="error" tint="error" large />
      <Label role="heading" size="heading" strong centered>
        {title}
      </Label>
      <Label centered>{message}</Label>
      <Action testID="fault-action" label={action} onPress={onAction} />
    </View>
  );
}

/** A {@link FaultMessage} in place of a whole screen. */
export function FaultPage(props: FaultProps): ReactNode {
  return (
    <Ground>
      <PageScroll>
        <FaultMessage {...props} />
      </PageScroll>
    </Ground>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  message: { alignItems: 'center', gap: space.m, paddingVertical: space.xxl },
}));
