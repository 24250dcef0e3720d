import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { Plate, Section } from '@/core/components/layout';
import { Page } from '@/core/components/page';
import { keysOf } from '@/core/helpers/records';
import { words } from '@/core/words';
import type { TopicText } from '@/core/words/methods';

import type { Topic } from '../../domain/outcome';
import { Disclaimer } from '../disclaimer';

const TOPICS = keysOf(words.topics);
const PARTS = ['fits', 'misfits', 'assumes', 'inputs'] as const;

function TopicSection({ topic }: { readonly topic: Topic }): ReactNode {
  const text: TopicText = words.topics[topic];
  return (
    <Section testID={`topic-${topic}`} title={text.title}>
      <Label>{text.line}</Label>
      {PARTS.filter((part) => text[part]).map((part) => (
        <Plate key={part}>
          <Label role="heading" aria-level={3} size="row" strong>
            {words.guide[part]}
          </Label>
          {text[part]?.map((sentence) => (
            <Label key={sentence} size="row">
              {sentence}
            </Label>
          ))}
        </Plate>
      ))}
    </Section>
  );
}

/** What each method and tool fits: all of them, or the one asked about. */
export function MethodsScreen(): ReactNode {
  const asked = useLocalSearchParams<{ topic?: string }>().topic;
  const only = TOPICS.find((topic) => topic === asked);
  return (
    <Page title={words.guide.title}>
      {(only ? [only] : TOPICS).map((topic) => (
        <TopicSection key={topic} topic={topic} />
      ))}
      {only && (
        <Button
          testID="all-methods"
          label={words.guide.all}
          glyph="methods"
          onPress={() => router.replace('/methods')}
        />
      )}
      <Disclaimer />
      <Label size="small" tone="muted">
        {words.guide.agencies}
      </Label>
    </Page>
  );
}
