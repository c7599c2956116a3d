import { getAllCountries, getAllTimezones, getCountryForTimezone } from 'countries-and-timezones';
import { getLocales } from 'expo-localization';
import { deviceTimeZone } from '@/api';
import type { Choice } from '@/components/choice';

type Place = Choice<string>;

function byLabel(a: Place, b: Place): number {
  return a.label.localeCompare(b.label);
}

export function countryOptions(): Place[] {
  return Object.values(getAllCountries())
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort(byLabel);
}

/** Every country's zones, and `current` even if it is an older name such as Asia/Calcutta. */
export function timeZoneOptions(current?: string): Place[] {
  const countries = getAllCountries();
  return Object.values(getAllTimezones({ deprecated: true }))
    .filter(
      (zone) =>
        zone.name === current || zone.name === 'UTC' || (zone.countries.length > 0 && !zone.deprecated),
    )
    .map((zone) => ({
      value: zone.name,
      label: zone.name.replaceAll('_', ' '),
      detail: zone.countries.map((code) => countries[code].name).join(', ') || undefined,
    }))
    .sort(byLabel);
}

/** Where this device seems to be. Its zone says more than its language, which is often US English anywhere. */
export function devicePlace(): { time_zone: string; country: string } {
  const time_zone = deviceTimeZone();
  const region = getLocales()[0]?.regionCode ?? '';
  const country = getCountryForTimezone(time_zone)?.id ?? (region in getAllCountries() ? region : '');
  return { time_zone, country };
}
