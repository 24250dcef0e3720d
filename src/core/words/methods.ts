export interface TopicText {
  readonly title: string;
  /** The one line beside the choice. */
  readonly line: string;
  readonly fits: readonly string[];
  readonly misfits: readonly string[];
  readonly assumes: readonly string[];
  readonly inputs?: readonly string[];
}

export const guide = {
  title: 'Methods and limits',
  all: 'All methods and limits',
  fits: 'Fits',
  misfits: 'Does not fit',
  assumes: 'Assumes',
  inputs: 'Where to find it',
  agencies:
    'Agencies set their own limits and change them, so this app has none. The Florida figures here come from texts dated about 2005 to 2013. Check your contract for the rule that applies.',
};

export const disclaimer = {
  title: 'Disclaimer',
  short: 'Estimate. Not for acceptance or payment.',
  full: 'Results depend on the inputs and assumptions entered. You must confirm that the method fits your project. This app does not decide contract acceptance or payment quantities. The contract documents and the project’s own measurements govern.',
};

const LOOSE_DEPTH =
  'Loose depth behind the screed, which is about 25 % thicker.';
const PLAN_DEPTH = 'Depth: the compacted thickness on the typical section.';
const OWN_RATE =
  'A segment or area goes by its depth. If you give it a rate of its own, that is lb/sy for its whole lift.';

export const topics = {
  yield: {
    title: 'Yield',
    line: 'Net placed ÷ theoretical. Over 100 % means more was used than calculated.',
    fits: [
      'Comparing what went on the road with what the section should take, one lift at a time.',
    ],
    misfits: [
      'Measuring thickness or density. That takes cores or a gauge.',
      'Comparing with a “yield” figured the other way up. Some crews use the word so that high means thin. Here high means more material.',
    ],
    assumes: [
      'Everything ticketed, less your deductions, lies inside the section you entered.',
      'Segments that overlap are separate lanes, so their areas add.',
    ],
    inputs: [
      'Quantity: the net weight or volume on each ticket, or the running total on the last one.',
      'Deductions: what was returned, left unused or sent to other work.',
    ],
  },
  distance: {
    title: 'Distance',
    line: 'How far a quantity goes at one width and depth. No waste is included.',
    fits: ['Planning a stretch at constant width and depth.'],
    misfits: [
      'Tapers, widenings or a changing depth. Use Yield with segments for those.',
    ],
    assumes: [
      'Every ton or yard ends up in the layer. Add your own allowance for waste.',
      'Every full load is the same size.',
    ],
    inputs: ['Available quantity and load size: the tickets, or the plant.'],
  },
  turnout: {
    title: 'Turnout',
    line: 'A right-angle connection to a straight edge, with matching sides.',
    fits: ['Driveways and side streets that meet a straight road squarely.'],
    misfits: [
      'Skewed connections, a curved road edge, and unequal or partial returns.',
    ],
    assumes: [
      'Each return is a full quarter circle that curves inward, from the road edge to the throat.',
      'One depth over the whole area, and no waste.',
    ],
    inputs: [
      'W is the width at the throat. L runs from the road edge to the far end.',
      'F is how far a flare spreads along the road, and Lf how far it runs back. Take them from the plan detail or a tape.',
    ],
  },
  spreadRate: {
    title: 'Asphalt by spread rate',
    line: 'Use it when the plans give pounds per square yard for the whole lift.',
    fits: [
      'Any mix with a rate from the plans or the engineer, open-graded mixes included.',
    ],
    misfits: [
      'A rate per inch, or pcf. Choose that unit beside the rate: 110 typed for a whole 2 in lift reads 200 %.',
      'Levelling or overbuild, except as an average.',
    ],
    assumes: [
      'The same rate everywhere, unless a segment or area has its own.',
    ],
    inputs: [
      'Spread rate is the pounds of mix on one square yard. Look on the typical section, or ask the engineer.',
    ],
  },
  ratePerInch: {
    title: 'Asphalt by rate per inch',
    line: 'Pounds per square yard for each inch of compacted depth, often 110.',
    fits: ['Plans that give a weight for each inch: 110 at 2 in is 220 lb/sy.'],
    misfits: [
      'A mix much heavier or lighter than the rule of thumb. Mixes run from about 105 to 120.',
      LOOSE_DEPTH,
    ],
    assumes: [OWN_RATE],
    inputs: ['Rate: the plans’ basis of estimate.', PLAN_DEPTH],
  },
  unitWeight: {
    title: 'Asphalt by unit weight',
    line: 'Pounds in a cubic foot of compacted mat, often about 145.',
    fits: [
      'Plans that give a compacted unit weight. 146.67 pcf is the same as 110 lb/sy per inch.',
    ],
    misfits: [
      'A mix much heavier or lighter than the rule of thumb. Mixes run from about 140 to 160 pcf.',
      LOOSE_DEPTH,
    ],
    assumes: [OWN_RATE],
    inputs: ['Unit weight: the plans, or cores from this mix.', PLAN_DEPTH],
  },
  thicknessGmm: {
    title: 'Asphalt by thickness and Gmm',
    line: 'For dense-graded mix at compacted depth. Gmm is the maximum specific gravity on the mix design.',
    fits: [
      'Dense-graded mix at an even compacted depth, with density given as a percent of Gmm.',
    ],
    misfits: [
      LOOSE_DEPTH,
      'Density stated against a lab sample or a control strip.',
      'Open-graded mix. Florida has set FC-5 by thickness × Gsb × 40.5. Enter that as a spread rate.',
    ],
    assumes: [
      'The mat reaches the density you enter. 100 % of Gmm has no air voids, and mats are rolled to about 92 to 93 %.',
      'Florida’s target of thickness × Gmm × 43.3 is 92.5 % here. At 100, a mat laid exactly on that target reads 92.5 % yield, so you see both until you choose.',
    ],
    inputs: [
      'Gmm is how heavy the mix is with no air in it, against water. Take it from the approved mix design, where it may be called the Rice value.',
      'Density: the project’s target, as a percent of Gmm.',
      PLAN_DEPTH,
    ],
  },
  concrete: {
    title: 'Concrete',
    line: 'Delivered cubic yards against the dimensions you measured.',
    fits: ['Slabs and paving of known length, width and depth.'],
    misfits: [
      'Proving a short load. That takes the ASTM C138 yield test, which this is not.',
    ],
    assumes: [
      'The depth is exact. An extra 1/8 in on a 4 in slab is 3 %.',
      'No spillage, low subgrade or form movement.',
    ],
    inputs: [
      'Cubic yards: the batch ticket.',
      'Depth: the average of several measurements inside the forms.',
    ],
  },
  limerock: {
    title: 'Limerock',
    line: 'MDD is the maximum dry density on the Proctor report. Add moisture to match scale tickets.',
    fits: ['Rock base at compacted depth, with a Proctor for this source.'],
    misfits: [
      'Scale tickets with moisture left blank. Tickets include water: at 11 % moisture a 100.6 % day reads 111.6 %, and Distance reads long.',
      'The width of the asphalt. Base is often wider.',
    ],
    assumes: ['The whole layer reaches the compaction you enter.'],
    inputs: [
      'MDD: the Proctor report for this pit, in pounds per cubic foot.',
      'Compaction: the percent of MDD you expect, from the specification or density tests.',
      'Moisture: water as a percent of dry weight, from a test of the rock as delivered.',
    ],
  },
  soil: {
    title: 'Soil',
    line: 'Compacted, in-place cubic yards. Not loose truck yards.',
    fits: ['An even layer, measured after compaction.'],
    misfits: [
      'Loose truck yards or bank yards. 100 bank yards can be 125 loose and 88 compacted.',
      'Fills with side slopes.',
    ],
    assumes: [
      'No shrink or swell factor. Convert before you enter a quantity.',
    ],
    inputs: ['Depth: the compacted thickness on the plans, or by survey.'],
  },
  stations: {
    title: 'Stations',
    line: 'A station is 100 ft, so 12+50 is 1250 ft.',
    fits: [
      'Continuous stationing, in either direction.',
      'A slab with no stations: start at 0 and end at its length in feet.',
    ],
    misfits: ['Road across a station equation. Split it there.'],
    assumes: ['One lift for each calculation.'],
    inputs: ['Stations: the plans, the stakes, or the marks on the pavement.'],
  },
  checks: {
    title: 'Running checks',
    line: 'Log how far the work has got to see the yield so far, and of the last stretch.',
    fits: ['Material that is on the road when you log the check.'],
    misfits: [
      'Material still in a truck, the hopper or a transfer vehicle. 8 tons moves a five-truck check by about 7 points, so give it as “Not yet laid”.',
    ],
    assumes: [
      'The crew starts at the first segment’s start, and stays in its lane until you log a move.',
      'A check counts up to the load that it shows. Step that earlier or later if a ticket came out of order.',
    ],
    inputs: [
      'Station: where the screed is when the last ticket’s load is down.',
    ],
  },
  moves: {
    title: 'Moves, skips and the finish',
    line: 'Only what was paved counts. That is the road between the stations in the log.',
    fits: [
      'A night whose end you do not know yet, or a lane that stops short.',
      'Another lane, width or lift, a return to an earlier one, or a bridge that was skipped.',
    ],
    misfits: [
      'Loads laid since the last check. They have no area until you log another.',
    ],
    assumes: [
      'The crew left off and went on where you say it did. You can change that in the log.',
      'A segment that was never reached counts for nothing.',
    ],
  },
  areas: {
    title: 'Extra areas',
    line: 'Driveways, turn lanes, gores and lots paved from the same trucks.',
    fits: ['Work off the lane. Left out, it makes the lane look heavy.'],
    misfits: [
      'Material that you have already deducted as diverted. Do one or the other.',
    ],
    assumes: [
      'The section’s depth or rate, unless the area has its own.',
      'It was paved where it stands in the log, so it counts toward the next check.',
    ],
  },
  job: {
    title: 'Job totals',
    line: 'Checks with the same job, material and course add up.',
    fits: ['One mix or lift over many days. Records of one date are one day.'],
    misfits: ['Pay quantities, and days kept on another phone.'],
    assumes: [
      'Quantities are added and then divided. Percents are never averaged.',
      'An unfinished day counts to its latest check. A day with invalid inputs holds up the total until you mend it.',
    ],
  },
} as const satisfies Record<string, TopicText>;
