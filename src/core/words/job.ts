export const job = {
  label: 'Job',
  placeholder: 'Name it to add up its days',
  date: (material: string): string =>
    material === 'asphalt' ? 'Paving date' : 'Date placed',
  steps: {
    'week-earlier': 'A week earlier',
    earlier: 'A day earlier',
    later: 'A day later',
    'week-later': 'A week later',
  },
  soFar: (percent: string): string => `${percent} so far`,
};
