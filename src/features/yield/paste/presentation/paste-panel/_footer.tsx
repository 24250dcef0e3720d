import type { ReactNode } from 'react';
import { View } from 'react-native';

import { format } from '@/calculation/domain/format';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { HStack, VStack } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';

import type { Answers, Option } from '../../domain/list';
import type { Preview } from '../../domain/preview';
import { summaryOf } from '../summary';

const { paste } = words;
/** More than this are not all named, and so are not offered for removal. */
const MOST_DROPPED = 3;

interface FooterProps {
  readonly preview: Preview;
  readonly unit: QuantityUnit;
  readonly offers: readonly Option[];
  readonly refusal: string | null;
  readonly onAnswer: (sets: Answers) => void;
  readonly onConfirm: () => void;
}

/** What the list would add. It is pinned, so that no line moves under the thumb. */
export function Footer(props: FooterProps): ReactNode {
  const { preview, unit, offers, refusal, onAnswer, onConfirm } = props;
  const { net, repeats, dropped, step, mismatch } = preview;
  const already = [...repeats].filter(
    ([{ quantity }, { why }]) => why === 'already' && quantity > 0
  ).length;
  const summary = summaryOf(preview);
  return (
    <VStack>
      <HStack>
        {offers.map(({ id, label, sets }) => (
          <Button
            key={id}
            testID={id}
            label={label}
            grow
            pinned
            onPress={() => onAnswer(sets)}
          />
        ))}
      </HStack>
      {refusal && <Notice testID="paste-refusal" kind="error" text={refusal} />}
      {!step && mismatch && (
        <Notice testID="paste-mismatch" kind="warning" text={mismatch} />
      )}
      {dropped.length > 0 && (
        <Notice
          testID="paste-dropped"
          kind="warning"
          text={paste.dropped(
            dropped.map(
              (one) =>
                (one.quantity > 0 && one.ticketNo) ||
                format.entered(one.quantity, unit)
            )
          )}
        >
          {!step && dropped.length <= MOST_DROPPED && (
            <Button
              testID="paste-drop"
              label={paste.drop(dropped.length)}
              look="raised"
              pinned
              onPress={() => onAnswer({ drop: true })}
            />
          )}
        </Notice>
      )}
      <HStack>
        <View role="status" style={{ flex: 4 }}>
          <Label testID="paste-sum" size="pinnedHeading" strong>
            {format.quantity(net, unit)}
          </Label>
          <Label testID="paste-count" size="pinnedSmall" tone="muted">
            {dotted([
              summary || paste.nothing,
              already > 0 && paste.already(already),
            ])}
          </Label>
        </View>
        {(step || (summary !== '' && !refusal)) && (
          <Button
            key={step ? 'done' : 'add'}
            testID={step ? 'paste-answer-yes' : 'paste-confirm'}
            label={step ? paste.reviewed : paste.confirm}
            glyph={step ? undefined : 'add'}
            look={step ? 'tinted' : 'primary'}
            grow
            pinned
            onPress={step ? () => onAnswer({ seen: true }) : onConfirm}
          />
        )}
      </HStack>
    </VStack>
  );
}
