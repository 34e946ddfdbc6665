import { common, errors, position, terms, validation } from './common';
import { auth } from './auth';
import { chain } from './chain';
import { coolers } from './coolers';
import { custody } from './custody';
import { exports } from './exports';
import { fieldwork } from './fieldwork';
import { home } from './home';
import { imports } from './imports';
import { lab } from './lab';
import { map } from './map';
import { meters } from './meters';
import { monitor } from './monitor';
import { photos } from './photos';
import { printing } from './printing';
import { projects } from './projects';
import { readings } from './readings';
import { settings } from './settings';
import { sync } from './sync';
import { team } from './team';

const features = {
  auth,
  chain,
  coolers,
  custody,
  exports,
  fieldwork,
  home,
  imports,
  lab,
  map,
  meters,
  monitor,
  photos,
  printing,
  projects,
  readings,
  settings,
  sync,
  team,
};

/** A feature names its own outbox actions and error codes. Lookups by code use the merged group. */
function mergeGroup(group: 'actions' | 'errors'): Record<string, string> {
  const groups = Object.values<Record<string, unknown>>(features).map((feature) => feature[group]);
  return Object.assign({}, ...groups);
}

export const en = {
  ...features,
  common,
  position,
  terms,
  validation,
  actions: mergeGroup('actions'),
  errors: { ...errors, ...mergeGroup('errors') } as Record<string, string>,
};
