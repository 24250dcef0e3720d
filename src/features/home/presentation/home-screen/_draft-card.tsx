import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { listedTitle } from '@/calculation/domain/calculation';
import type { DraftSummary } from '@/calculation/domain/draft';
import type { Listed } from '@/calculation/domain/repository';
import { useServices } from '@/calculation/presentation/services';
import { Button } from '@/core/components/button';
import { HStack, Plate } from '@/core/components/layout';
import { Row } from '@/core/components/row';
import { useFeedback } from '@/core/feedback/feedback-store';
import { dateAndTimeOf } from '@/core/helpers/dates';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

const { home } = words;

interface DraftCardProps {
  readonly draft: Listed<DraftSummary>;
  readonly onChange: () => void;
}

export function DraftCard({
  draft: { id, summary },
  onChange,
}: DraftCardProps): ReactNode {
  const { repository, tools } = useServices();
  const feedback = useFeedback();
  const title = summary ? listedTitle(tools, summary) : home.damaged;

  async function discard(): Promise<void> {
    const agreed = await feedback.confirm({
      title: home.discardTitle,
      message: home.discardMessage(title),
      confirm: home.discard,
    });
    if (agreed)
      await repository.removeDraft(id).match(onChange, feedback.showFault);
  }

  return (
    <Plate testID="draft-card">
      <Row
        mark="draft"
        tint="warning"
        title={title}
        detail={
          summary
            ? present([
                summary.gist,
                home.draft(dateAndTimeOf(summary.updatedAt)),
              ]).join('\n')
            : home.damagedDetail
        }
        undivided
      />
      <HStack>
        {summary && (
          <Button
            testID="resume-draft"
            label={home.resume}
            look="primary"
            grow
            onPress={() =>
              router.navigate({
                pathname: `/${summary.tool}`,
                params: { draft: id },
              })
            }
          />
        )}
        <Button
          testID="discard-draft"
          label={home.discard}
          look="destructive"
          grow
          onPress={() => void discard()}
        />
      </HStack>
    </Plate>
  );
}
