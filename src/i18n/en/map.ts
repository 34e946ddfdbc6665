export const map = {
  attribution: 'Natural Earth · US Census · GeoNames',
  direction: { N: 'N', NE: 'NE', E: 'E', SE: 'SE', S: 'S', SW: 'SW', W: 'W', NW: 'NW' },
  distance: { ft: '{{value}} ft', mi: '{{value}} mi', m: '{{value}} m', km: '{{value}} km' },
  ownPosition: 'Your position',
  pickedPosition: 'Picked position',
  pin: 'Pin {{name}}',
  pinWithStatus: 'Pin {{name}}, {{status}}',
  scale: 'Map scale, {{distance}}',
  showSite: 'Show the whole site',
  status: {
    pending: 'Pending',
    in_progress: 'In progress',
    done: 'Done',
    not_sampled: 'Not sampled',
  },
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
