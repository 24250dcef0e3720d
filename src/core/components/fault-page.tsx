import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Fault } from '../faults';
import { copyFault, describeCause } from '../feedback/fault-details';
import { tokenStyles } from '../tokens';
import { words } from '../words';
import { Button } from './button';
import { GlyphCircle } from './glyph-circle';
import { Label } from './label';
import { Plate } from './layout';
import { PageScroll, Screen } from './page';

interface FaultProps {
  readonly fault: Fault;
  readonly action: string;
  readonly onAction: () => void;
}

// The app may have no toasts yet, so the button says how the copy went.
function Cause({ fault }: { readonly fault: Fault }): ReactNode {
  const { faultDetails, faults } = words;
  const [label, setLabel] = useState(faultDetails.copy);
  async function copy(): Promise<void> {
    const copied = await copyFault(fault);
    setLabel(copied ? faultDetails.copied : faults.copyFailed.title);
  }
  return (
    <Plate style={useStyles().cause}>
      <Label testID="fault-cause" size="caption" tone="muted" selectable>
        {describeCause(fault.cause)}
      </Label>
      <Button
        testID="copy-fault"
        label={label}
        glyph="copy"
        look="raised"
        onPress={() => void copy()}
      />
    </Plate>
  );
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
      <Button
        testID="fault-action"
        look="primary"
        label={action}
        onPress={onAction}
      />
      {fault.cause !== undefined && <Cause fault={fault} />}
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
  cause: { alignSelf: 'stretch', marginTop: space.l },
}));
