// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the app's compiler needs it too
/// <reference path="./wink-porter2-stemmer.d.ts" />
import porter from 'wink-porter2-stemmer';

/**
 * Each line is one word family, named by its first word. They overrule the stemmer where it merges
 * different lines of work (accounting and accounts) or parts one (analysis and analyse).
 */
const FAMILIES = `
  accounting accountant accountants accountancy
  accountable accountability
  engineer engineers engineering engineered
  marketing marketer marketers
  manager managers mgr
  executive executives
  officer officers
  assistant assistants asst
  operator operators
  administrator administrators
  programming programmer programmers
  developer developers
  designer designers
  consultant consultants
  contractor contractors
  contracting
  production
  productivity productive
  animation animations animator animators animated
  community communities
  university universities
  international internationally
  intern interns internship internships
  hospitality
  customise customised customising customisation custom
  customs
  securities
  physician physicians
  physics
  medication medications
  policy policies
  publishing publisher publishers
  publicity
  catering caterer
  banking banker bankers
  housing
  nursery nurseries
  server servers
  counselling counseling counselor counselors counsellor counsellors
  analysis analyses analyse analysed analysing analyze analyzed analyzes analyzing
  diagnosis diagnoses diagnose diagnosed diagnosing
  supervise supervised supervises supervising supervision supervisory
  maintenance
  licence licences license licenses licensed licenced licensure
  certification certifications certificate certificates certified
  recruit recruits recruited recruiting recruitment
  teach teaches teaching taught
  write writes writing wrote written
  sell sells selling sold
  build builds building built
  lead leads leading led
  child children
  strategy strategies strategic
  finance finances financial financials
  centre centres center centers
  labour labor
  behaviour behaviours behavioural behavior behaviors behavioral
  colour colours color colors
  paediatric paediatrics pediatric pediatrics
  program programs programme programmes
  .net dotnet
  senior sr
  junior jr
  windows
  rails
  pandas
  sales
  news
  excellent excellence excelled excels excelling
  reacted reacting reacts
  accessible accessibility accessed accessing
  words wording
`;

const FAMILY_OF = new Map(
  FAMILIES.trim()
    .split('\n')
    .map((line) => line.trim().split(' '))
    .flatMap((family) => family.map((word): [string, string] => [word, family[0] ?? word])),
);

const CACHE_SIZE = 50_000;
const cache = new Map<string, string>();

function reduce(form: string): string {
  const word = form.replace(/iz(?=e[drs]?$|ing$|ations?$|ational$)/, 'is');
  const family = FAMILY_OF.get(word);
  if (family) return family;
  if (/^[a-z]{3,}\d$/.test(word)) return word.slice(0, -1); // HTML5, Python3
  return /^[a-z]{4,}$/.test(word) ? porter(word) : word;
}

/** The key that all forms of a word share. The stemmer is slow, so results are remembered. */
export function stemOf(form: string): string {
  let stem = cache.get(form);
  if (stem === undefined) {
    if (cache.size >= CACHE_SIZE) cache.clear();
    stem = reduce(form);
    cache.set(form, stem);
  }
  return stem;
}
