import zones from '@vvo/tzdb/raw-time-zones.json';

import { joinDetails } from '../text';

type Zone = (typeof zones)[number];

interface TimeZoneOption {
  value: string;
  label: string;
  detail?: string;
}

function findZone(name: string): Zone | undefined {
  return (
    zones.find((zone) => zone.name === name) ?? zones.find((zone) => zone.group.includes(name))
  );
}

/** Phones report aliases such as `Asia/Calcutta`, which a server's tz database may lack. */
export function getCanonicalTimeZone(name: string): string {
  return findZone(name)?.name ?? 'UTC';
}

/** Hermes has no `Intl.supportedValuesOf`. One option always has `selectedName` as its value. */
export function listTimeZoneOptions(selectedName: string): TimeZoneOption[] {
  const selectedZone = findZone(selectedName);
  const isDomestic = (zone: Zone): boolean => zone.countryCode === selectedZone?.countryCode;
  const options = [...zones.filter(isDomestic), ...zones.filter((zone) => !isDomestic(zone))].map(
    (zone) => ({
      value: zone === selectedZone ? selectedName : zone.name,
      label: zone.alternativeName,
      detail: joinDetails(zone.countryName, zone.mainCities.join(', ')),
    }),
  );
  return selectedZone ? options : [{ value: selectedName, label: selectedName }, ...options];
}
