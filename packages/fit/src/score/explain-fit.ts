import { codesOf, readApplication, type Application } from '../match/digest';
import type { Requirement } from '../requirement';
import { excerptAround, type Excerpt } from '../text/excerpt';
import type { Span } from '../text/tokenise';
import { createAssessor } from './assess';
import { scoreFit } from './score-fit';
import { sharePoints, type Share } from './share-points';

export interface Evidence extends Excerpt {
  source: 'cv' | 'answer';
  /** Which of the given answers it quotes; null for the CV. */
  answerIndex: number | null;
}

export interface RequirementFit extends Share {
  label: string;
  credit: number;
  matchedTerms: string[];
  /** How many different terms give full credit: 1, except for wider vocabulary. */
  termsNeeded: number;
  /** A term is there, but only as something that the person lacks. The evidence then quotes that. */
  negated: boolean;
  evidence: Evidence[];
}

export interface FitExplanation {
  score: number;
  /** In the order given. */
  requirements: RequirementFit[];
  answers: Share & { answered: number; asked: number };
}

export interface ExplainInput extends Application {
  requirements: readonly Requirement[];
  answered: number;
  asked: number;
}

interface Mention extends Span {
  term: string;
  /** 0 is the CV, and the answers follow. */
  source: number;
}

const MAX_QUOTES = 3;
const QUOTE_DISTANCE = 90;

/** Quotes the first mention of each different term, skipping those that an earlier quote shows. */
function quoteMentions(mentions: readonly Mention[], texts: readonly string[]): Evidence[] {
  const quoted: Mention[] = [];
  for (const mention of mentions) {
    const shown = quoted.some(
      ({ term, source, start }) =>
        source === mention.source && (term === mention.term || mention.start - start < QUOTE_DISTANCE),
    );
    if (!shown && quoted.push(mention) === MAX_QUOTES) break;
  }
  return quoted.map((focus) => ({
    ...excerptAround(
      texts[focus.source] ?? '',
      focus,
      mentions.filter(({ source }) => source === focus.source),
    ),
    source: focus.source === 0 ? 'cv' : 'answer',
    answerIndex: focus.source === 0 ? null : focus.source - 1,
  }));
}

export function explainFit(input: ExplainInput): FitExplanation {
  const { requirements, answered, asked } = input;
  const words = readApplication(input).flatMap((list, source) => list.map((word) => ({ ...word, source })));
  const { terms, assess } = createAssessor(requirements);
  const { credits, needed, hits } = assess(codesOf(words));
  const scoreInput = { weights: requirements.map(({ weight }) => weight), credits, answered, asked };
  const shares = sharePoints(scoreInput);
  const shareAt = (index: number): Share => shares[index] ?? { points: 0, maxPoints: 0 };

  const mentionsOf = (requirement: number, negated: boolean): Mention[] =>
    hits.flatMap((hit) => {
      const [term, first, last] = [terms[hit.term], words[hit.first], words[hit.last]];
      return term?.requirement === requirement && hit.negated === negated && first && last
        ? [{ term: term.text, source: first.source, start: first.start, end: last.end }]
        : [];
    });

  return {
    score: scoreFit(scoreInput),
    requirements: requirements.map(({ label }, index) => {
      const claimed = mentionsOf(index, false);
      const denied = claimed.length > 0 ? [] : mentionsOf(index, true);
      return {
        label,
        ...shareAt(index),
        credit: credits[index] ?? 0,
        matchedTerms: [...new Set(claimed.map(({ term }) => term))],
        termsNeeded: needed[index] ?? 1,
        negated: denied.length > 0,
        evidence: quoteMentions([...claimed, ...denied], [input.cvText, ...input.answers]),
      };
    }),
    answers: { ...shareAt(requirements.length), answered, asked },
  };
}
