export const places = {
  chooseCity: 'Choose a city',
  searchCities: 'Search cities',
  clearSearch: 'Clear search',
  noCity: 'That city is not on our list',
  noCityHint: 'Check the spelling, or look for the nearest large city.',
  map: 'Map',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  pin: 'The venue’s position',
  mapCredit: 'Made with Natural Earth',
} as const;

export const hours = {
  allDay: 'Open 24 hours',
  closed: 'Closed',
  everyDay: 'Every day',
  passed: 'These dates have passed',
} as const;
