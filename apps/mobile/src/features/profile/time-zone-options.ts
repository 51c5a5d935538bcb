import { compareStrings } from '@tutor/domain';
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import type { SearchOption } from '../../ui';

/** Returns "New York" for "America/New_York". */
export function getTimeZoneLabel(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** A zone is found by its city, its country, its other large cities, its former names and its abbreviation. */
export function listTimeZoneOptions(): SearchOption[] {
  return timeZones
    .map(({ name, countryName, alternativeName, mainCities, group, abbreviation }) => ({
      value: name,
      title: getTimeZoneLabel(name),
      subtitle: `${countryName} · ${alternativeName}`,
      searchText: [...group.map(getTimeZoneLabel), ...mainCities, countryName, alternativeName, abbreviation].join(' '),
    }))
    .sort((left, right) => compareStrings(left.title, right.title));
}
