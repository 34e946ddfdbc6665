export const readings = {
  parameter: {
    depth_to_water: 'Depth to water',
    flow_rate: 'Flow',
    ph: 'pH',
    conductance: 'Conductance',
    temperature: 'Temperature',
    dissolved_oxygen: 'Dissolved oxygen',
    orp: 'ORP',
    turbidity: 'Turbidity',
    total_depth: 'Total well depth',
    oxygen_saturation: 'Oxygen saturation',
    dissolved_solids: 'Dissolved solids',
    salinity: 'Salinity',
    pid: 'PID headspace',
  },
  readingCount_one: '{{count}} reading',
  readingCount_other: '{{count}} readings',
  criteria: {
    within: 'within {{span}}',
    withinOrUnder: 'within {{span}} or under {{limit}}',
  },
  actions: { addReadings: 'Readings', voidReadings: 'Voided reading' },
};
