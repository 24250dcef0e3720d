export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  undo: 'Undo',
  redo: 'Redo',
  retype: 'Type it again',
  keep: (typed: string): string => `Keep ${typed}`,
  tryAgain: 'Try again',
  goHome: 'Go to Home',
  optional: 'Optional',
  dash: '—',
  showAll: (count: number): string => `Show all ${count}`,
  named: (name: string, text: string): string => `${name}: ${text}`,
  span: (from: string, to: string): string => `${from} to ${to}`,
  tools: { yield: 'Yield', distance: 'Distance', turnout: 'Turnout' },
};

export const units = {
  tons: 'tons',
  cy: 'cy',
  lb: 'lb',
  ft: 'ft',
  in: 'in',
  sf: 'sf',
  sy: 'sy',
  lbSy: 'lb/sy',
  pcf: 'pcf',
  percent: '%',
  loads: 'loads',
  rate: { perSy: 'lb/sy', perInch: 'lb/sy/in', pcf: 'pcf' },
  feetPer: { tons: 'ft per ton', cy: 'ft per cy' },
  spelled: { tons: 'tons', cy: 'cubic yards', lb: 'pounds' },
};

export const keypad = {
  next: 'Next',
  letters: 'ABC',
  point: 'Decimal point',
  erase: 'Backspace',
  hide: 'Hide the keypad',
  hideKeyboard: 'Hide the keyboard',
  sameAgain: 'Same quantity again',
  same: 'Same',
};

export const editor = {
  untitled: (material: string, tool: string, day: string): string =>
    `${material} ${tool.toLowerCase()}, ${day}`,
  details: 'Details',
  handOver: 'Hand over',
  moreWays: 'More ways to hand over',
  results: 'Results',
  showResults: 'Show all results',
  hideResults: 'Hide the results',
  checkInputs: 'Check inputs',
  enter: (label: string): string => `Missing: ${label}`,
  openRow: 'The open row is not counted yet',
  nothingYet: 'No result yet',
  needed: 'Missing',
  showMath: 'Show the math',
  hideMath: 'Hide the math',
  save: 'Save',
  saved: 'Saved',
  undone: (change: string): string => `Undone: ${change}`,
  savedWithout: 'Saved, but one row was not added',
  share: 'Share text',
  copy: 'Copy',
  pdf: 'PDF',
  report: 'Report',
  copied: 'Report copied',
  copiedInstead: 'This browser cannot share, so paste it where you need it.',
  tooLong: (label: string, most: number): string =>
    `${label} holds ${most} characters at most`,
  unchanged: 'The text was left as it was.',
  newFrom: 'New from this',
  leave: {
    title: 'Save your changes?',
    message: 'This calculation has edits that are not saved.',
    discard: 'Discard',
    stay: 'Keep editing',
  },
  unitChange: {
    title: (unit: string): string => `Change to ${unit}?`,
    message: (from: string, to: string): string =>
      `Your quantities are in ${from}. They are not converted: the same numbers will be read as ${to}.`,
    confirm: 'Change material',
  },
  olderDraft: (time: string): string =>
    `This is the saved version. Unsaved edits from ${time} are waiting on Home.`,
  backToSaved: {
    title: 'Changes discarded',
    message: 'This is the saved record. Tap again to go on from it.',
  },
  resumedAsCopy:
    'This calculation was saved again after these edits were made. They will save as a separate copy.',
};
