import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Fault } from '../faults';
import { tokenStyles } from '../tokens';
import { words } from '../words';
import { Button } from './button';
import { GlyphCircle } from './glyph-circle';
import { Label } from './label';
import { PageScroll, Screen } from './page';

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
  const { title, message } = words.faults[fault.kind];
  return (
    <View testID="fault" role="alert" style={useStyles().message}>
      <GlyphCircle mark="error" tint="error" large />
      <Label role="heading" size="heading" strong centered>
        {title}
      </Label>
      <Label centered>{message}</Label>
      <Button testID="fault-action" label={action} onPress={onAction} />
    </View>
  );
}

/** A {@link FaultMessage} in place of a whole screen. */
export function FaultPage(props: FaultProps): ReactNode {
  return (
    <Screen>
      <PageScroll>
        <FaultMessage {...props} />
      </PageScroll>
    </Screen>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  message: { alignItems: 'center', gap: space.m, paddingVertical: space.xxl },
}));
