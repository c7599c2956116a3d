import type { JobAdvert } from './advert';

export interface Place {
  isRemote: boolean;
  city: string | undefined;
  region: string | undefined;
}

const REMOTE = /^(fully |100% )?remote\b/i;
const HYBRID = /\b(hybrid|on-?site)\b/i;
const countryNames = (['long', 'short'] as const).map(
  (style) => new Intl.DisplayNames('en', { type: 'region', style }),
);

/** Splits a typed location into the fields that search engines and aggregators ask for. */
export function placeOf({ location, country }: Pick<JobAdvert, 'location' | 'country'>): Place {
  const parts = location
    .split(/[,()/]| [-–] /)
    .map((part) => part.trim())
    .filter(Boolean);
  const isRemote = parts.some((part) => REMOTE.test(part)) && !HYBRID.test(location);
  const namesOfCountry = [country, ...countryNames.map((names) => names.of(country))].map((name) =>
    name?.toLowerCase(),
  );
  const [city, region] = parts.filter(
    (part) => !REMOTE.test(part) && !HYBRID.test(part) && !namesOfCountry.includes(part.toLowerCase()),
  );
  return { isRemote, city, region };
}
