import type { ReactNode } from 'react';
import { View } from 'react-native';

import { format } from '@/calculation/domain/format';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { HStack, VStack } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { words } from '@/core/words';

import type { Context } from '../../domain/list';
import { type Preview, summaryOf } from '../../domain/preview';
import { offersFor, REVIEWED } from '../taps';
import { Answer } from './_answer';

const { paste } = words;
/** More than this are not all named, and so are not offered for removal. */
const MOST_DROPPED = 3;

export interface Adding {
  readonly record: Omit<Context, 'answers'>;
  /** Why the calculation cannot take these changes, if it cannot. */
  readonly refusalOf: (preview: Preview) => string | null;
  readonly onConfirm: (preview: Preview) => void;
}

type FooterProps = Adding & Readonly<{ preview: Preview; tapped?: string }>;

/** What the list would add. It is pinned, so that no line moves under the thumb. */
export function Footer(props: FooterProps): ReactNode {
  const { preview, tapped, onConfirm } = props;
  const [{ unit }, refusal] = [props.record, props.refusalOf(preview)];
  const { net, repeats, dropped, step, mismatch } = preview;
  const summary = summaryOf(preview);
  const already = repeats.filter(
    ({ cell }) => cell.role === 'load' && cell.repeat?.why === 'already'
  );
  const names = dropped.map(
    (one) =>
      (one.quantity > 0 && one.ticketNo) || format.entered(one.quantity, unit)
  );
  const drops = !step && names.length <= MOST_DROPPED;
  const drop = { label: paste.drop(names.length), sets: { drop: true } };
  return (
    <VStack>
      <HStack>
        {offersFor(preview.lines, tapped).map((offer) => (
          <Answer key={offer.id} {...offer} grow />
        ))}
      </HStack>
      {refusal && <Notice testID="paste-refusal" kind="error" text={refusal} />}
      {!step && mismatch !== '' && (
        <Notice testID="paste-mismatch" kind="warning" text={mismatch} />
      )}
      {dropped[0] && (
        <Notice testID="paste-dropped" kind="warning" text={paste.left(names)}>
          {drops && <Answer id="paste-drop" {...drop} look="raised" />}
        </Notice>
      )}
      <HStack>
        <View role="status" style={{ flex: 4 }}>
          <Label testID="paste-sum" size="pinnedHeading" strong>
            {format.quantity(net, unit)}
          </Label>
          <Label testID="paste-count" size="pinnedSmall" tone="muted">
            {paste.count(summary, already.length)}
          </Label>
        </View>
        {step && <Answer {...REVIEWED} look="tinted" grow />}
        {!step && summary !== '' && !refusal && (
          <Button
            testID="paste-confirm"
            label={paste.confirm}
            glyph="add"
            look="primary"
            grow
            pinned
            onPress={() => onConfirm(preview)}
          />
        )}
      </HStack>
    </VStack>
  );
}
