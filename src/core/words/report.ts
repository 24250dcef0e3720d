export const report = {
  title: 'Report',
  maker: 'Roadway Material Calculator',
  created: 'Created',
  saved: 'Last saved',
  made: 'Report made',
  unsaved: 'Includes edits that are not saved.',
  problems: 'Inputs to check',
  inputs: 'Inputs',
  method: 'Method',
  working: 'Formulas',
  userNotes: 'Notes',
  blank: 'blank',
  number: '#',
};

export const working = {
  spread: 'Theoretical spread',
  area: 'Area',
  areaInYards: 'Area in square yards',
  names: {
    area: 'area',
    length: 'length',
    width: 'width',
    depth: 'depth',
    spread: 'spread',
    rate: 'spread rate',
    gmm: 'Gmm',
    density: 'density',
    mdd: 'MDD',
    compaction: 'compaction',
    moisture: 'moisture',
  },
  constants: {
    spreadRate: '9 square feet make a square yard, and 2000 pounds a ton.',
    thicknessGmm:
      '62.4 is the weight of a cubic foot of water, in pounds. 0.75 is the cubic feet in a square yard one inch deep. 9 square feet make a square yard, and 2000 pounds a ton.',
    volume: '12 inches make a foot, and 27 cubic feet a cubic yard.',
    limerock: '12 inches make a foot, and 2000 pounds a ton.',
  },
};
