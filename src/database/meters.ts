import type { Meter } from '../services/meter/MeterLink';
import { defineSetting } from './settings';

export const lastMeterSetting = defineSetting<Meter>('lastMeter');
