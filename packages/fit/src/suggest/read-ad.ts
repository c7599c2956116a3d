export type Section = 'required' | 'preferred' | 'duties' | 'history' | 'other';

export interface Statement {
  text: string;
  section: Section;
}

const MAX_AD_LENGTH = 30_000;
const MAX_STATEMENTS = 400;
const MAX_STATEMENT_LENGTH = 1000;

const HEADINGS: [Section | 'boilerplate', string][] = [
  [
    'preferred',
    '(?:preferred|desired|desirable|bonus|optional)(?: (?:skills|qualifications|experience|points|criteria))?|(?:nice|good)[- ]to[- ]haves?',
  ],
  [
    'duties',
    "(?:(?:key|main|primary|essential|job|your|core) )*(?:responsibilities|duties|functions|tasks|accountabilities)|what you(?:['’]ll| will) (?:do|be doing)|day[- ]to[- ]day",
  ],
  [
    'required',
    "(?:(?:required|minimum|basic|essential|key|job|technical|position|your) )*(?:requirements|qualifications|skills|experience|education|competencies|knowledge)|required|essential(?: criteria)?|must[- ]haves?|about you|who you are|your profile|person specification|what (?:you(?:['’]ll| will)? (?:need|bring)|we(?:['’]re| are) looking for)|you (?:have|bring)",
  ],
  [
    'other',
    '(?:(?:job|position|role) )?(?:summary|description|overview|purpose)|(?:about )?the (?:role|job|position|opportunity)',
  ],
  [
    'boilerplate',
    "(?:(?:our|employee|company) )?(?:benefits|perks|compensation|salary|pay|values|culture|mission)|(?:what )?we offer|what['’]s in it for you|what you(?:['’]ll| will)? get|why (?:join|work)[\\w ]{0,20}|about (?:us|the company)|who we are|our company|company (?:overview|description|profile)|how to apply|equal opportunit\\w+|physical (?:demands|requirements)|work(?:ing)? (?:environment|conditions)",
  ],
];
const HEADING_TESTS = HEADINGS.map(([section, names]) => ({
  section,
  // A heading is a line of its own, perhaps with a second half ("Skills and experience"), or ends in a colon.
  pattern: new RegExp(
    `^(?:${names})(?:\\s?(?:and|&|/|,)\\s?[\\w ]{1,24}| required| needed| includes?)?\\s*(?:[:?]|$)`,
    'i',
  ),
}));
// Pasting often loses the line breaks around a heading.
const RUN_IN_HEADING =
  /(?:(?:Required|Minimum|Preferred|Essential|Job|Key|Primary|Physical) )?(?:Responsibilities|Duties|Requirements|Qualifications|Benefits)(?=\s*(?::|\p{Lu}))|(?:(?:PREFERRED|PHYSICAL) )?(?:RESPONSIBILITIES|DUTIES|REQUIREMENTS|QUALIFICATIONS|BENEFITS)/gu;

const BOILERPLATE =
  /equal (?:employment )?opportunit|\bEEO\b|\bEOE\b|affirmative action|regard(?:less of| to) (?:race|age|gender)|sexual orientation|national origin|race, |gender identity|protected (?:by|class|veteran|characteristic)|marital status|without discrimination|veteran status|reasonable (?:accommodation|adjustment)|401\s?\(?k|paid (?:time off|holiday|vacation|leave|training)|\bPTO\b|(?:dental|vision|life|health) (?:insurance|cover|plan)s?(?! (?:claims|billing|sales))|medical, dental|competitive (?:salary|pay|wage|comp|benefit)|benefits? package|pension scheme|days['’]? (?:holiday|annual leave)|tuition|parental leave|stock options|gym membership|\bwe (?:offer|provide)\b|apply (?:now|today|online)|to apply\b[,:]|(?:send|submit|attach|email|forward) (?:us )?(?:your |a )?(?:resume|cv)|drug[- ](?:free|screen|test)|background check|per (?:hour|annum)|[$£€]\s?\d|visit (?:us|our)|\blift(?:ing)? (?:up to )?\d|(?:authori[sz]ed|eligible|right) to work|years (?:of age|old)/i;
/** "Two years as a buyer" names a job, and its words are no skills. */
const PAST_ROLE = /\b(?:years?|experience|worked|working|served)\b[^,]{0,30}(?<!such|well)\sas\b(?! well)/i;
const WISH =
  /\b(?:preferred|preferably|desirable|desired|a plus|a bonus|an advantage|nice to have|helpful|beneficial)\b/i;
const DEMAND =
  /\b(?:must|required|requires?|essential|proficien\w+|knowledge of|experience (?:with|in|using|as)|years['’]? (?:of )?(?:\w+ ){0,3}experience|degree in|you(?:['’]ll| will)? need)\b/i;

function splitStatements(description: string): string[] {
  return description
    .slice(0, MAX_AD_LENGTH)
    .replace(/<\/?(?:p|br|li|ul|div|h\d)\b[^<>]{0,200}>/gi, '\n')
    .replace(/<\/?[a-z][^<>]{0,200}>|\*\*|&nbsp;/gi, ' ')
    .replace(RUN_IN_HEADING, '\n$&:')
    .replace(/(\b[a-z]{3,}[.)]?)(?=[A-Z][a-z]+\b)/g, '$1\n') // "journal entriesAssist the controller"
    .split(
      /[\n•·▪●*]|(?<=[.!?])(?<!\b(?:e\.g|i\.e|Sr|Jr|[A-Z])\.)\s+(?=[^a-z])|\s[-o]\s(?=[A-Z][a-z]+ [a-z])/,
    )
    .map((line) =>
      line
        .replace(/^[\s#>–—-]*(?:\d{1,2}[.)](?:\s|$))?/, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .slice(0, MAX_STATEMENTS)
    .map((line) => line.slice(0, MAX_STATEMENT_LENGTH));
}

/** The ad's sentences and bullet points by section, without benefits, company talk and legal text. */
export function readAd(description: string): Statement[] {
  const statements: Statement[] = [];
  let current: Section | 'boilerplate' = 'other';
  for (let text of splitStatements(description)) {
    const heading = HEADING_TESTS.find(({ pattern }) => pattern.test(text));
    if (heading) {
      current = heading.section;
      text = text.replace(heading.pattern, '').replace(/^[:\s]+/, '');
    }
    if (!text || BOILERPLATE.test(text)) continue;
    if (PAST_ROLE.test(text) && current !== 'boilerplate') statements.push({ text, section: 'history' });
    else if (WISH.test(text) && current !== 'boilerplate') statements.push({ text, section: 'preferred' });
    else if (current !== 'preferred' && DEMAND.test(text)) statements.push({ text, section: 'required' });
    else if (current !== 'boilerplate') statements.push({ text, section: current });
  }
  return statements;
}
