import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  filingOf,
  listedTitle,
  type Summary,
} from '@/calculation/domain/calculation';
import type { Listed } from '@/calculation/domain/repository';
import { type Tool, toolWithId } from '@/calculation/domain/tool';
import { useServices } from '@/calculation/presentation/services';
import { Button } from '@/core/components/button';
import { Glyph } from '@/core/components/glyph';
import { Row } from '@/core/components/row';
import { useFeedback } from '@/core/feedback/feedback-store';
import { dateAndTimeOf, dateOf, noonOn } from '@/core/helpers/dates';
import { dotted, present } from '@/core/helpers/lists';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

const { home } = words;

/** A record that is filed under a name goes by that date, and the rest by their last Save. */
function detailOf(summary: Summary, tools: readonly Tool[]): string {
  const { tool, material, createdAt, updatedAt, result, inputs } = summary;
  const owner = toolWithId(tools, tool);
  const { name, date } = filingOf(owner, inputs, createdAt);
  const kind = dotted([
    words.common.tools[tool],
    words.choices.material[material],
    name && dateOf(noonOn(date)),
    !result.complete && home.incomplete,
    result.densityUnchosen === true && home.densityUnchosen,
  ]);
  return present([
    name,
    owner.summarize(summary),
    kind,
    !name && dateAndTimeOf(updatedAt),
  ]).join('\n');
}

interface SavedRowProps {
  readonly record: Listed<Summary>;
  readonly hasDraft: boolean;
  readonly onChange: () => void;
}

export function SavedRow({
  record: { id, summary },
  hasDraft,
  onChange,
}: SavedRowProps): ReactNode {
  const styles = useStyles();
  const { repository, tools } = useServices();
  const feedback = useFeedback();
  const swipeable = useRef<SwipeableMethods>(null);
  const title = summary ? listedTitle(tools, summary) : home.damaged;

  // The list hands this row to another record as it scrolls.
  useEffect(() => swipeable.current?.reset(), [id]);

  async function remove(): Promise<void> {
    const agreed = await feedback.confirm({
      title: home.removeTitle,
      message: present([
        home.removeMessage(title),
        hasDraft && home.editsStay,
      ]).join(' '),
      confirm: home.remove,
    });
    swipeable.current?.close();
    if (agreed) await repository.remove(id).match(onChange, feedback.showFault);
  }

  function open(): void {
    if (summary)
      router.navigate({ pathname: `/${summary.tool}`, params: { id } });
    else feedback.showFault({ kind: 'recordDamaged' });
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableWillOpen={() => void remove()}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Glyph name="remove" tone="error" />
        </View>
      )}
    >
      <View testID="saved-row" style={styles.row}>
        <View style={styles.text}>
          <Row
            mark={summary?.tool ?? 'error'}
            tint={summary ? 'green' : 'error'}
            title={title}
            detail={summary ? detailOf(summary, tools) : home.damagedDetail}
            undivided
            onPress={open}
          />
        </View>
        <Button
          testID="delete-saved"
          label={home.removeNamed(title)}
          glyph="remove"
          look="bare"
          round
          onPress={() => void remove()}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = tokenStyles(({ color, size }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
    backgroundColor: color.background,
  },
  text: { flex: 1 },
  behind: {
    width: 2 * size.target,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.errorTint,
  },
}));
