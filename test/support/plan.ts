export const PROJECT_VALUES = {
  name: 'Riverside Fuel Depot',
  client: 'Great Lakes Petroleum',
  siteAddress: '410 River Road, Traverse City, MI',
  poNumber: 'PO-2291',
  labId: null,
  timeZone: 'America/Detroit',
  lengthUnit: 'ft',
} as const;
