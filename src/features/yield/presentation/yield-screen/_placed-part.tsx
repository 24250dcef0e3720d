import type { ReactNode } from 'react';

import { format } from '@/calculation/domain/format';
import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { TopicLine } from '@/calculation/presentation/form/topic-line';
import { Button } from '@/core/components/button';
import { HStack, Section } from '@/core/components/layout';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { usesTickets } from '../../domain/placed';
import { EntryBarInForm } from '../entry-bar';
import { pasteTickets } from '../paste-tickets';
import { useAnalysis, useYieldEditor } from '../use-yield';
import { HiddenRows } from './_hidden-rows';
import { AddRow, RowList } from './_row-list';

const { rows } = words;

function TicketList(): ReactNode {
  const editor = useYieldEditor();
  return (
    <>
      <HStack>
        <AddRow kind="ticket" />
        <Button
          testID="paste-tickets"
          label={words.paste.action}
          glyph="paste"
          grow
          onPress={() => void pasteTickets(editor)}
        />
      </HStack>
      <EntryBarInForm kind="ticket" />
      <RowList kind="ticket" />
    </>
  );
}

const TICKETS = <TicketList />;

export function PlacedPart(): ReactNode {
  const byTicket = useAnalysis(({ inputs: { values } }) => usesTickets(values));
  const aside = useAnalysis(
    ({
      placed: {
        totals: { tickets, ticketed },
      },
      unit,
    }) =>
      tickets.length > 0
        ? dotted([
            rows.count(tickets.length, rows.noun.ticket),
            format.quantity(ticketed, unit),
          ])
        : null
  );
  return (
    <Section title={words.choices.mode.label} aside={aside}>
      <Choice name="mode" />
      <HiddenRows of="tickets" />
      {byTicket ? TICKETS : <FieldRow names={['total']} />}
      <TopicLine topic="yield" />
    </Section>
  );
}

export function DeductionsPart(): ReactNode {
  const aside = useAnalysis(
    ({
      placed: {
        totals: { deducted },
      },
      unit,
    }) => (deducted > 0 ? format.quantity(deducted, unit) : null)
  );
  return (
    <Section title={rows.heading.deduction} aside={aside}>
      <HiddenRows of="deductions" />
      <AddRow kind="deduction" />
      <EntryBarInForm kind="deduction" />
      <RowList kind="deduction" />
    </Section>
  );
}
