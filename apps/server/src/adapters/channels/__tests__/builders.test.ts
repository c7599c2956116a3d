import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { describe, expect, it } from 'vitest';
import { buildJobFeed } from '../jobFeed';
import { buildJobPostingJsonLd } from '../jobPostingJsonLd';
import { placeOf } from '../place';
import { buildStatusText } from '../statusText';
import { advert } from './sampleAdvert';

const DESCRIPTION_HTML = '<p>Build &lt;fast&gt; things.<br/>With care.</p><p>R&amp;D team.</p>';
const markup = fc.constantFrom(
  ']]>',
  ']',
  '>',
  '<![CDATA[',
  '</script>',
  '<!--',
  '<b>',
  '&amp;',
  '&',
  '"',
  '\\',
  '@bo',
  '\u2028',
  '😀',
);
const text = fc.string({
  unit: fc.oneof(markup, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })),
  minLength: 1,
});
const forAnyText = (check, texts = text) => fc.assert(fc.property(texts, check), { seed: 1 });

/** Reads XML with a strict parser, into each element's text by its path. */
function readXml(xml) {
  const parser = new SaxesParser();
  const path = [];
  const texts = {};
  const append = (value) => (texts[path.join('/')] += value);
  parser.on('opentag', ({ name }) => {
    path.push(name);
    texts[path.join('/')] = '';
  });
  parser.on('closetag', () => path.pop());
  parser.on('cdata', append);
  parser.on('text', append);
  parser.write(xml).close();
  return texts;
}

const feedOf = (...jobs) =>
  readXml(buildJobFeed({ publisher: 'Acme', publisherUrl: 'https://hire.example', jobs }));

describe('the feed', () => {
  it('holds what aggregators require', () => {
    expect(feedOf(advert)).toMatchObject({
      'source/job/title': 'C++ Engineer',
      'source/job/date': '2027-03-09T08:00:00.000Z',
      'source/job/referencenumber': 'job-1',
      'source/job/requisitionid': 'job-1',
      'source/job/url': advert.url,
      'source/job/company': 'Müller & Co',
      'source/job/city': 'Austin',
      'source/job/state': 'TX',
      'source/job/country': 'US',
      'source/job/description': DESCRIPTION_HTML,
    });
  });

  it('is valid with no jobs', () => {
    expect(Object.keys(feedOf())).toEqual(['source', 'source/publisher', 'source/publisherurl']);
  });

  it('keeps any text as text', () => {
    forAnyText((value) => {
      const feed = feedOf({ ...advert, title: value, description: value });
      expect(feed['source/job/title']).toBe(value);
      expect(readXml(feed['source/job/description'])).toEqual({ p: value.trim() });
    });
  });

  it('stays well formed with characters that XML forbids', () => {
    const forbidden = fc.string({
      unit: fc.constantFrom('\0', '\v', '\uFFFF', '\uD800', ']]', '>'),
      minLength: 1,
    });
    forAnyText((title) => {
      expect(feedOf({ ...advert, title })['source/job/title']).toMatch(/^[ \]>]+$/);
    }, forbidden);
  });
});

describe('JobPosting markup', () => {
  it('holds what search engines require', () => {
    expect(JSON.parse(buildJobPostingJsonLd(advert))).toMatchObject({
      '@type': 'JobPosting',
      description: DESCRIPTION_HTML,
      datePosted: '2027-03-09T08:00:00.000Z',
      employmentType: 'CONTRACTOR',
      hiringOrganization: { name: 'Müller & Co' },
      jobLocation: { address: { addressLocality: 'Austin', addressRegion: 'TX', addressCountry: 'US' } },
    });
  });

  it('marks a remote job, with the country that applicants must be in', () => {
    const posting = JSON.parse(buildJobPostingJsonLd({ ...advert, location: 'Remote' }));
    expect(posting).toMatchObject({
      jobLocationType: 'TELECOMMUTE',
      applicantLocationRequirements: { name: 'US' },
    });
    expect(posting).not.toHaveProperty('jobLocation');
  });

  it("can't end its script tag, whatever the text", () => {
    forAnyText((value) => {
      const json = buildJobPostingJsonLd({
        ...advert,
        title: value,
        company: value,
        description: value,
        location: value,
      });
      expect(json).not.toContain('<');
      expect(JSON.parse(json)).toMatchObject({ title: value, hiringOrganization: { name: value } });
    });
  });
});

it('makes a social post that fits, ends with the link and mentions nobody', () => {
  forAnyText((title) => {
    const status = buildStatusText({ ...advert, title }, 70);
    expect(status.endsWith(`\n\n${advert.url}`)).toBe(true);
    expect([...status].length - advert.url.length + 23).toBeLessThanOrEqual(70);
    expect(status).not.toMatch(/@\w/);
  });
});

it.each([
  ['Berlin, Germany', 'DE', { isRemote: false, city: 'Berlin' }],
  ['London, UK (hybrid)', 'GB', { isRemote: false, city: 'London' }],
  ['San Francisco, CA', 'US', { isRemote: false, city: 'San Francisco', region: 'CA' }],
  ['', 'US', { isRemote: false }],
  ['Remote - US', 'US', { isRemote: true }],
  ['Lisbon (remote)', 'PT', { isRemote: true, city: 'Lisbon' }],
  ['Hybrid / remote, Leeds', 'GB', { isRemote: false, city: 'Leeds' }],
])('reads the location %s', (location, country, place) => {
  expect(placeOf({ location, country })).toEqual(place);
});
