import { describe, expect, it } from 'vitest';
import { compileRequirements, digestApplication } from '../..';

function credits(labels: string[], cvText: string, personal: string[] = []) {
  const creditsOf = compileRequirements(labels.map((label) => ({ label, terms: [], kind: 'any' })));
  return creditsOf(digestApplication({ cvText, answers: [], personal }));
}

describe('matching', () => {
  it('finds no skill inside another word', () => {
    expect(credits(['Java', 'SQL'], 'JavaScript and NoSQL')).toEqual([0, 0]);
    expect(credits(['Java', 'SQL'], 'I know SQL and Java')).toEqual([1, 1]);
  });

  it('reads skills with symbols', () => {
    expect(credits(['C++', 'C#', '.NET'], 'C++, C#/.NET.')).toEqual([1, 1, 1]);
    expect(credits(['C++', 'C#', '.NET', 'C'], 'Vitamin C sales, net revenue')).toEqual([0, 0, 0, 0]);
  });

  it.each([
    ['Project management', 'Managed large projects'],
    ['Project management', 'Senior project manager'],
    ['Project management', 'project manage-\nment'],
    ['Customer service', 'customer-\nservice desk'],
    ['Welding', 'Welder, 2019-2024'],
    ['Cafe', 'Ran a café'],
    ['Health care', 'Healthcare assistant'],
    ['HR manager', 'Human Resources Manager'],
    ['Sales director', 'Director of Sales'],
    ['Profit and loss', 'Owned profit & loss'],
    ['Go', 'Built services in Go for five years'],
    ['Go', 'python, go, sql'],
    ['R', 'Statistics in R and Python'],
    ['IT', 'Ran IT for a school'],
    ['Excel', 'Advanced Excel user'],
    ['Java', 'No experience with Go, but five years of Java'],
    ['Java', 'No experience with Go. Java daily'],
    ['Java', 'Not only Java but also SQL'],
    ['Kubernetes', 'Moved to Kubernetes with no downtime'],
    ['French', 'Nationality: Belgian\nLanguages: French'],
  ])('meets %s with %j', (label, text) => {
    expect(credits([label], text)).toEqual([1]);
  });

  it.each([
    ['Go', 'Ready to go the extra mile. Go-to person'],
    ['R', 'John R. Smith led R&D'],
    ['IT', 'It was hard and I did it'],
    ['Excel', 'I excel at sales'],
    ['React Native', 'React and native apps'],
    ['Machine learning', 'Ran a machine. Learning Spanish'],
    ['Developer', 'Developed a menu'],
    ['Kubernetes', 'No experience with Docker or Kubernetes'],
    ['Kubernetes', "I don't have any Kubernetes experience"],
    ['Kubernetes', 'I have never used Kubernetes'],
    ['Kubernetes', 'Kubernetes: none'],
    ['French', 'Nationality: French'],
    ['Python', 'python@example.com, https://example.com/python'],
    ['Female', 'Female'],
    ['Married', 'I am married'],
    ['Under 30 years old', 'Under 30 years old'],
  ])('does not meet %s with %j', (label, text) => {
    expect(credits([label], text)).toEqual([0]);
  });

  it('counts a name only where it is a skill', () => {
    expect(credits(['Ruby', 'Baker'], 'Ruby Baker\nRuby is a nurse', ['Ruby', 'Baker'])).toEqual([0, 0]);
    expect(credits(['Ruby', 'Baker'], 'Ruby Baker\nSkills: Ruby, SQL', ['Ruby Baker'])).toEqual([1, 0]);
  });

  it('credits each word of a vocabulary once, up to a third of the list', () => {
    const terms = ['ward', 'triage', 'wound', 'insulin', 'catheter', 'sepsis'];
    const creditsOf = compileRequirements([{ label: 'Wider', terms, kind: 'vocabulary' }]);
    const credit = (cvText: string) => creditsOf(digestApplication({ cvText, answers: [], personal: [] }))[0];
    expect(['cook', 'ward wards ward', 'ward triage', terms.join(' ')].map(credit)).toEqual([0, 0.5, 1, 1]);
  });

  it('reads a digest at any offset in a buffer', () => {
    const digest = digestApplication({ cvText: 'SQL', answers: [], personal: [] });
    const creditsOf = compileRequirements([{ label: 'SQL', terms: [], kind: 'any' }]);
    expect(creditsOf(Uint8Array.of(9, ...digest).subarray(1))).toEqual([1]);
  });
});
