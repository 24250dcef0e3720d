import { counted } from './counted';

function inLane(station: string, lane: string): string {
  return lane ? `${station} in ${lane}` : station;
}

/** Up to two names, or else their count. */
function few(names: readonly string[], noun: string): string {
  return names.length > 2 ? counted(names.length, noun) : names.join(' and ');
}

export const road = {
  stationIn: inLane,
  rowAt: (name: string, station: string): string => `${name} at ${station}`,
  crewAt: (place: string): string => `From ${place}`,
  noPlan: 'Enter the start station and width first.',
  unreached: 'Not reached, so not counted',
  placedArea: (area: string, length: string): string =>
    `${area} placed over ${length}`,

  moveOrSkip: 'Move or skip',
  wentOnIn: 'Went on in',
  chooseSegment: 'Choose the segment that the crew went on in.',
  sameLane: 'Same lane',
  jointFollowed: (name: string): string =>
    `${name} still meets it. For a gap, log a skip with Move or skip.`,
  newSegment: 'New lane',
  newSegmentInList: 'New lane or lift',
  theStart: 'Where the work began',
  began: (station: string, lane: string): string =>
    `Began at ${inLane(station, lane)}`,
  skippedTo: (station: string, lane: string): string =>
    `Went on from ${inLane(station, lane)}`,
  movedTo: (station: string, lane: string): string =>
    `Moved to ${lane} at ${station}`,
  leftOff: (station: string, lane: string): string =>
    `Left off at ${inLane(station, lane)}`,
  skippedToo: (lane: string): string => `Skipped in ${lane} too`,
  since: {
    title: (now: string, from = 'the start'): string =>
      `Was it ${now} from ${from}?`,
    message: (old: string): string => `The work so far is counted at ${old}.`,
    always: 'Yes, correct it',
    later: 'No, it changed at a station',
    where: 'Say where it changed.',
  },
  change: {
    short: 'Same lane',
    inList: 'New width, depth or rate',
    done: (station: string): string => `Changed from ${station}`,
    same: 'Same',
    untilNext: 'The next change, or the end',
    nothing: 'Give what is new from there.',
    whichLane: 'Which lane changed there?',
    lanes: 'More than one has that station.',
    inLane: (lane: string): string => `${lane} changed there`,
    outside: 'That is not along a lane that the crew has been in.',
    ranOn: (mat: string, station: string): string =>
      `Did ${mat} go on to ${station}?`,
    already: (station: string): string =>
      `The plan has it changing at ${station}.`,
    later: 'Yes, it changed there instead',
    doubt: 'Is this change right?',
    keep: 'Yes, keep it',
    orLane: (station: string): string => `Is it the same lane from ${station}?`,
    orLaneWhy: 'It starts just where the crew left off.',
    sameLane: 'Yes, at this width and rate',
    otherLane: 'No, it is another lane',
  },
  onward: {
    title: (rate: string): string => `Is the rest of the plan at ${rate} too?`,
    message: 'Another lane came after this, or the crew may still go to one.',
    yes: 'Yes, from here on',
    no: 'No, only this one',
  },
  copied: {
    title: (size: string): string => `Is the rest of this lane ${size} too?`,
    message: (count: number): string =>
      `It has ${counted(count, 'other segment')} of the old size.`,
    yes: 'Yes, all of it',
  },
  hidden: {
    title: (count: number): string =>
      `Keep ${counted(count, 'hidden segment')}?`,
    message:
      'A new segment changes the section to Segments, which shows any that Constant hides.',
    remove: 'Remove from the plan',
    keep: 'Keep in the plan',
  },
  moveWent: 'Its move went too.',
  finishWent: 'The section is no longer finished.',
  segmentWent: (count: number): string =>
    count === 1
      ? 'The segment that it made went too.'
      : 'The lane that it made went too, with its changes of width or rate.',

  flaws: {
    behind: (station: string): string =>
      `It is behind ${station}, where the crew already was. Correct one of the two.`,
    pastEnd: 'It is past the planned end of its lane.',
    outside: 'It goes on from a station that its segment does not have.',
    noSegment: 'Its segment is not in the section now.',
    unconfirmed:
      'What it went by has changed. Open it, and say where this was.',
    noTickets:
      'Its running total does not count in Tickets. Add those loads and count them in this check, or go back to Total.',
    noTotal: 'It has no running total.',
    totalDown: 'Its running total is below the one before it.',
    overTotal: 'Its running total is above the total quantity.',
    negative: 'More is deducted than was delivered by then.',
    overUnlaid: 'More is not yet laid than was delivered by then.',
    noRoad: 'There are loads, but no road for them to be on.',
  },
};

export const gate = {
  title: (station: string, beside?: string): string =>
    beside ? `Are ${station} and ${beside} right?` : `Is ${station} right?`,
  howTitle: (station: string): string => `How did the crew get to ${station}?`,
  noLoad: 'No load has been entered since the last check.',
  fromTitle: (station: string): string => `Went on from ${station}?`,
  behind: (station: string): string =>
    `It is behind ${station}, where the crew already was.`,
  pastEnd: (lane: string, station: string): string =>
    `${lane || 'The section'} is planned to end at ${station}.`,
  turned: {
    up: 'The work is set to go up-station, and this is down.',
    down: 'The work is set to go down-station, and this is up.',
  },
  off: (net: string, from: string, width: string, percent: string): string =>
    `${net} on the stretch from ${from}, ${width} wide, would be a yield of ${percent}.`,
  spoils: (station: string, percent: string): string =>
    `The stretch to ${station} would then be a yield of ${percent}.`,
  noRoad: (net: string): string => `${net} would have no road to be on.`,
  outside: (lane: string): string => `It is outside ${lane || 'the section'}.`,
  paved: (lane: string): string =>
    `The log has ${lane || 'the road'} done there already, so it would count twice.`,
  mends: (station: string): string =>
    `The check at ${station} would fit its loads if this move came before it.`,
  far: 'It is a long way from the work.',

  use: (station: string): string => `Use ${station}`,
  moved: (
    left: string,
    leftAt: string,
    lanes: readonly string[],
    from: string
  ): string =>
    `${left ? `${left} to` : 'To'} ${leftAt}, then ${lanes.join(' and ') || 'on'}${lanes.length > 1 ? '' : ` from ${from}`}`,
  before: (station: string, ticket: string): string =>
    `It came before ${station}${ticket && `, through ${ticket}`}`,
  correct: (station: string): string => `Yes, and correct ${station}`,
  enterMove: 'Say where the crew moved',
  extend: 'It went on past the plan',
  otherWay: (lane: string, station: string): string =>
    `Turn ${lane} round, to end at ${station}`,
  placed: (station: string): string => `It goes before ${station}.`,
  finished: 'The section is finished',
  lateLoads: (percent: string): string =>
    `With no more road, this would make its yield ${percent}.`,
  stayFinished: 'It went on that road',
  along: {
    title: (name: string, station: string): string =>
      `Does this take the place of ${name} from ${station}?`,
    message: 'Otherwise a check counts the road past there as its own.',
    ends: 'Yes, it replaces it from there',
    stays: 'No, it is another lane or lift',
  },
  sharedGaps: {
    title: (gaps: readonly string[], lanes: readonly string[]): string =>
      `${gaps.length > 1 ? 'Are' : 'Is'} ${few(gaps, 'gap')} skipped in ${few(lanes, 'other lane')} too?`,
    message: (lanes: readonly string[]): string =>
      `The crew skipped that road in ${few(lanes, 'lane')}.`,
    skipped: 'Yes, skipped',
    paved: 'No, paved',
    some: 'Only some: ask about each',
  },
  lateTicket: {
    title: (ticket: string): string => `When did ${ticket} go down?`,
    message: 'Its number is among those of earlier loads.',
    earlier: 'Earlier, in its turn',
    justCome: 'It has just come',
    onTime: 'Since the last check',
  },
  retyped: {
    title: 'Does it replace the ticket that was removed?',
    before: (station: string): string => `That one was before ${station}.`,
    coming: 'If not, it is one of the trucks on the way.',
    retyped: 'Yes, it takes its place',
    arrived: 'No, it has just come',
  },
  takenOff: {
    title: 'Is it already taken off?',
    unlaid: (quantity: string, station: string): string =>
      `The check at ${station} holds back ${quantity} as not yet laid.`,
    twin: (quantity: string): string => `${quantity} is already deducted.`,
    same: 'Yes, it is the same material',
    more: 'No, take this off too',
  },
  whichWay: {
    title: (station: string): string => `Which way from ${station}?`,
    message: 'A lane ends there.',
    back: (direction: string): string => `Back: ${direction.toLowerCase()}`,
    on: (direction: string): string => `On: ${direction.toLowerCase()}`,
  },
  lengthened: {
    title: (lane: string): string => `Where did the crew leave ${lane}?`,
    message: 'The log has it leaving at the end, which you have now moved.',
    at: (station: string): string => `At ${station}`,
  },
  resumeWhy: 'This comes after where the work ended.',
};

export const finish = {
  question: 'Where did the work end?',
  why: 'The section counts as far as it went.',
  since: (quantity: string, checked: boolean, reach: string): string =>
    `The ${quantity} placed${checked ? ' since the last check' : ''} should reach ${reach}.`,
  unlaid: (quantity: string, reach: string): string =>
    `The ${quantity} not yet laid at the last check will count, and should reach ${reach}. Deduct any that was not used.`,
  sameTotal:
    'The total is as it was at the last check. If more came, cancel and type it first.',
  atCheck: (place: string): string => `At the last check, ${place}`,
  atPlanned: (
    station: string,
    lane: string,
    after: readonly string[]
  ): string =>
    `At ${lane ? `the end of ${lane}` : 'the planned end'}, ${station}${after.length > 0 ? `, after ${after.length > 2 ? `${after.length} more lanes` : after.join(' and ')}` : ''}`,
  withYield: (place: string, percent: string | null): string =>
    percent ? `${place}: a yield of ${percent}` : place,
  atFilled: (station: string): string => `Where the gap ends, ${station}`,
  atOther: 'Type the station',
  countsTo: (planned: string, station: string): string =>
    `${planned} as planned. It counts to ${station}: open that row of the log to correct it.`,
  asPlanned: 'Finished as planned',
  endedAt: (station: string, lane: string): string =>
    `Ended at ${inLane(station, lane)}`,
  mendFirst: 'Mend this row first',
};
