/**
 * Each line is one word family, named by its first word. They overrule the endings' rules where those merge
 * different lines of work (accounting and accounts) or part one (analysis and analyse).
 */
const FAMILIES = `
  accounting accountant accountants accountancy
  marketing
  banking
  housing
  contracting
  production productions
  presentation presentations presenting presented
  information
  foundation foundations
  department departments
  appointment appointments
  commissioning commissioned
  pointing
  typing
  acting
  flashing flashings
  reserving
  grading graded
  ticketing
  trading
  signalling signaling
  costing costings
  pricing
  filing filings filed
  imaging
  casting castings
  listing listings
  booking bookings booked
  lighting
  framing
  piping
  staging
  securities
  customs
  physics
  vitals
  analytics
  statistics statistic statistical
  electronics
  economics
  intern interns internship internships
  counselling counseling counsel counseled counselled
  counsellor counselor counselors counsellors
  analysis analyses analyse analysed analysing analyze analyzed analyzes analyzing
  diagnosis diagnoses diagnose diagnosed diagnosing diagnostic diagnostics
  supervise supervised supervises supervising supervision supervisory
  reconcile reconciled reconciles reconciling reconciliation reconciliations
  administration administrate administrated administrating administer administers administered administering
  resolve resolved resolves resolving resolution resolutions
  reduce reduced reduces reducing reduction reductions
  prevention preventive preventative
  licence licences license licenses licensed licenced licensure
  certification certifications certificate certificates certified
  mathematics mathematical math maths
  teach teaches teaching taught
  write writes writing wrote written
  sell sells selling sold
  build builds building built
  lead leads leading led
  child children
  strategy strategies strategic
  finance finances financial financials
  manager managers mgr
  assistant assistants asst
  centre centres center centers
  labour labor
  labourer labourers laborer laborers
  behaviour behaviours behavioural behavior behaviors behavioral
  colour colours color colors
  paediatric paediatrics pediatric pediatrics
  program programs programme programmes
  programming programmed
  .net dotnet
  senior sr
  junior jr
  windows
  rails
  pandas
  canvas
  sales
  news
  excelled excels excelling
  reacted reacting reacts reaction reactions
  accessed accessing
  sparked sparking
  words wording
`;

export const FAMILY_OF: ReadonlyMap<string, string> = new Map(
  FAMILIES.trim()
    .split('\n')
    .map((line) => line.trim().split(' '))
    .flatMap((family) => family.map((word): [string, string] => [word, family[0] ?? word])),
);
