import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { format } from '@/calculation/domain/format';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { VStack } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { dotted } from '@/core/helpers/lists';
import { useAnnouncement } from '@/core/helpers/use-announcement';
import { tokenStyles, useViewport } from '@/core/tokens';
import { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';

import type { Changes } from '../../domain/repeats';
import { summaryOf } from '../summary';
import { KindsDone, Options } from './_options';

const { paste } = words;
const SHARE_OF_SCREEN = 0.48;

/** The doubt that Add waits for, pinned within the thumb's reach. */
export function OpenQuestion(props: ComponentProps<typeof Options>): ReactNode {
  const styles = useStyles();
  const { height } = useViewport();
  const { text, about, several } = props.question;
  const [line] = about ?? [];
  useAnnouncement(text);
  return (
    <VStack
      testID="paste-question"
      style={{ maxHeight: height * SHARE_OF_SCREEN }}
    >
      <ScrollView
        tabIndex={0}
        style={styles.card}
        contentContainerStyle={styles.content}
      >
        <Label size="pinnedRow" strong>
          {text}
        </Label>
        {line && (
          <Label size="pinnedSmall" numberOfLines={2}>
            {paste.line(line.number, line.text.slice(0, 200))}
          </Label>
        )}
        <Options {...props} />
      </ScrollView>
      {several && <KindsDone {...props} />}
    </VStack>
  );
}

interface SumProps {
  readonly changes: Changes;
  readonly unit: QuantityUnit;
  readonly refusal: string | null;
  /** Numbers of tickets that stay in the calculation, though left out here. */
  readonly dropped: readonly string[];
  readonly onConfirm: () => void;
}

/** What the list would add, beside Add. */
export function Sum({
  changes,
  unit,
  refusal,
  dropped,
  onConfirm,
}: SumProps): ReactNode {
  const styles = useStyles();
  const summary = summaryOf(changes);
  const { net, already } = changes;
  return (
    <VStack>
      {refusal && <Notice testID="paste-refusal" kind="error" text={refusal} />}
      {dropped.length > 0 && (
        <Notice
          testID="paste-dropped"
          kind="warning"
          text={paste.dropped(dropped)}
        />
      )}
      <View style={styles.sum}>
        <View role="status" style={styles.figures}>
          <Label testID="paste-sum" size="pinnedHeading" strong>
            {format.quantity(net, unit)}
          </Label>
          <Label testID="paste-count" size="pinnedSmall" tone="muted">
            {dotted([
              summary || paste.nothing,
              already.length > 0 && paste.already(already.length),
            ])}
          </Label>
        </View>
        {summary !== '' && !refusal && (
          <Button
            testID="paste-confirm"
            label={paste.confirm}
            glyph="add"
            look="primary"
            pinned
            style={styles.confirm}
            onPress={onConfirm}
          />
        )}
      </View>
    </VStack>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  card: { borderRadius: corner.plate, backgroundColor: color.warningTint },
  content: { gap: space.s, padding: space.m },
  sum: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  figures: { flex: 1 },
  confirm: { minHeight: size.key, paddingHorizontal: space.xl },
}));
