export const home = {
  title: 'Roadway Calc',
  blurbs: {
    yield: 'Placed against theoretical',
    distance: 'How far a quantity will go',
    turnout: 'Area, opening and quantity',
  },
  saved: 'Saved',
  empty: 'No saved calculations yet',
  emptyAdvice: 'Start with Yield, Distance or Turnout above.',
  incomplete: 'Incomplete',
  densityUnchosen: 'At 100 % density, not chosen',
  damaged: 'Damaged record',
  damagedDetail: 'It cannot be read, and has not been erased.',
  remove: 'Delete',
  removeNamed: (title: string): string => `Delete ${title}`,
  removeTitle: 'Delete this calculation?',
  removeMessage: (title: string): string => `“${title}” will be gone for good.`,
  editsStay: 'Its unsaved edits stay, under Resume.',
  draft: (time: string): string => `Unsaved work from ${time}`,
  resume: 'Resume',
  discard: 'Discard',
  discardTitle: 'Discard unsaved work?',
  discardMessage: (title: string): string =>
    `The unsaved edits to “${title}” will be gone for good. Anything saved stays.`,
};

export const settings = {
  title: 'Settings',
  stations: 'Station entry',
  styles: { autoPlus: 'Auto-plus', explicit: 'Type the plus' },
  styleHints: {
    autoPlus: 'Type 1250 and the field shows 12+50.',
    explicit: 'Type 12+50, plus included.',
  },
  asphalt: 'Asphalt',
  density: 'Default density, as a percent of Gmm',
  densityHint:
    'New calculations start with this. Saved ones keep their own. Mats are rolled to about 92 to 93 %.',
  stillUsing: (percent: string): string => `The default stays ${percent}.`,
  reports: 'Reports',
  water: 'Unit weight of water',
  waterUnit: 'lb/ft³',
};

export const about = {
  title: 'About',
  version: (version: string): string =>
    `Roadway Material Calculator ${version}`,
  facts: [
    'No data is collected. There is no account, and the app never uses the network.',
    'It is a one-time purchase, with no subscription and no ads.',
    'Calculations stay on this device. The phone’s own backup may include them.',
  ],
  licences: 'Open-source licences',
};
