import { isProtectedWord } from '../match/personal';
import { stemOf } from '../text/stem';
import type { Token } from '../text/tokenise';
import { wordSet } from '../text/word-list';

/** Grammar, and the words with which any ad asks for a skill. No skill's name runs across one. */
const FRAMING =
  wordSet(`a about above across after all along also am among an and another any are around as at
  be because been before being below between both but by can could do does during each eg either etc every for from
  had has have he her his how i ie if in including include includes into is it its like may might more most much must no
  not of on one or other others our out over own per plus same shall she should so some such than that the their them
  then there these they this those through throughout to toward towards under up upon us use used using utilize utilizing
  various very via was we well were what when where whether which while who whom whose will with within without would
  you your ll re ve two three four five six seven eight nine ten least minimum year years yrs month months
  ability abilities able adept advanced aptitude background basic basics broad capability capabilities capable capacity
  comfortable command competence competency competent comprehensive considerable deep demonstrable demonstrated
  demonstrate depth desirable desired effective effectively efficient equivalent essential excellent exceptional
  exemplary experience experienced experiences expert expertise exposure extensive familiar familiarity firm fluency
  fluent good grasp great hands highly ideal ideally impeccable keen knowledge knowledgeable mastery necessary need needed
  needs outstanding possess possesses practical preferably preferred previous prior proficiency proficient profound
  proven related relevant require required requirement requirements requires robust significant similar skill skilled
  skillful skills solid sound strong substantial successful superb superior thorough understand understanding valid
  versed working worked work especially particularly specifically mandatory exhibit showcase
  however therefore thus namely particular associated intimate firsthand prove detailed exceptionally encompassing covering involving acquaintance prowess grounding foundational fundamental adequate sufficient`);

/** Words that any ad or CV may hold, whatever the job. Alone they say nothing of a candidate. */
const EVERYDAY = new Set(
  Array.from(
    wordSet(`accurate achieve act action active activity add additional address align apply applicant approach
  appropriate area aspect assign assist assure attitude available base based become best better bring build business
  candidate career carry challenge change clear close collaborate colleague come commit common company complete complex
  concept conduct consider consistent continue contribute core create critical current daily date day deadline dedicate
  define deliver department describe description detail determine develop different direct diverse drive duty dynamic
  early efficiency effort employ employee employer enable engage enhance enjoy ensure environment establish event
  excite execute exist expect external fast field find first flexible focus follow form friendly full function further
  future general get give global go goal group grow growth handle hard help high hire hold hour identify immediate impact
  implement important improve independent individual industry information initiative innovative interest internal involve
  issue job join junior keep key know large lead leader learn level life limit local locate location long look main
  maintain major make manage manner many matter meet member method mission motivate multiple national new next non now
  number objective obtain offer ongoing open opportunity order organisation organise orient overall oversee pace part
  participate passion passionate people perform performance person personal place plan play please position positive
  possible potential practice prepare present primary principle priority problem procedure process professional
  proper provide purpose qualification qualify quality quick range receive regard regular request resolve respond
  responsibility responsible result review right role run schedule seek self senior serve service set several share shift
  simple situation small solution solve specific staff standard start state status stay success suitable summary support
  take talent task team technique thing think time timely today together tool top total track type unique update value
  variety want way week weekend wide willing world ability etc inc llc ltd day monday friday ii iii iv
  education degree diploma bachelor master college school certification licence technology technical client customer
  hand point highlight gain deal relationship availability physical mental demand attribute philosophy setup
  vp vice president head director manager`),
    stemOf,
  ),
);

export function isFraming({ form }: Token, written: string): boolean {
  return (FRAMING.has(form) && written !== 'IT') || /^\d+(?:st|nd|rd|th|s)?$/.test(form);
}

/** Whether a word could tell one kind of work from another. */
export function isTelling({ form, stem }: Token): boolean {
  return (
    !FRAMING.has(form) &&
    !EVERYDAY.has(stem) &&
    !isProtectedWord(form) &&
    /^\D./.test(form) &&
    !/.{4}ly$/.test(form)
  );
}

/** As a label: a capital first, no shouting, and names such as "iOS" left alone. */
export function capitalise(text: string): string {
  const calm = text.replace(/\b[A-Z]{6,}\b/g, (word) => word.toLowerCase());
  return calm.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}
