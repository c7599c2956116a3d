import { writeAd } from '../company';
import type { Opening } from '../types';

export const DESIGNER: Opening = {
  job: {
    title: 'Product Designer',
    department: 'Digital',
    location: 'Remote (US)',
    employment_type: 'contract',
    description: writeAd({
      intro:
        'Spend twelve months redesigning the app that patients use to book visits and order ahead from the café.',
      duties: [
        'Own UX design and UI design from first sketch to release',
        'Plan user research and usability testing with patients and staff',
        'Make wireframes and prototypes in Figma',
        'Grow our design system and keep it within WCAG',
      ],
      requirements: [
        'Three years of designing mobile or web products',
        'A portfolio that shows your interaction design',
        'Experience of working closely with engineers',
        'HTML and CSS are a plus',
      ],
      pay: '$70 to $85 an hour',
    }),
    questions: [
      {
        type: 'text',
        text: 'Which project are you proudest of, and why?',
        replies: {
          experienced: [
            'A booking flow that I cut from nine screens to four. Completed bookings rose by a fifth.',
            'Our design system. Engineers began to use it without being asked.',
            'A refill reminder that I tested with screen reader users until all of them could finish it.',
          ],
          newcomer: [
            'A set of posters for a local festival, because I saw them all over town.',
            'A website that I made for a friend in my spare time.',
          ],
        },
      },
      { type: 'yes_no', text: 'Can you overlap four hours a day with Pacific time?' },
    ],
  },
  career: {
    titles: ['Junior UX Designer', 'Product Designer', 'Senior Product Designer'],
    employers: ['Bramble Software', 'Pocketful', 'Lumen Transit', 'Studio Okapi', 'Fernway Health'],
    summaries: [
      'Designer who starts with the people who will use the thing.',
      'Product designer for mobile apps, from discovery to handoff.',
      'Designer who likes untangling complicated forms.',
    ],
    highlights: [
      'Led UX design for a mobile app with {n}00,000 users',
      'Built a design system of {n}0 components in Figma',
      'Ran user research and turned it into journey maps',
      'Raised checkout completion by 1{n}% after usability testing',
      'Brought the product up to WCAG AA accessibility',
      'Prototyped the interaction design for a new onboarding flow',
      'Owned UI design across iOS, Android and web',
      'Paired with engineers on HTML and CSS details',
    ],
    duties: [
      'Drew wireframes and user flows for new features',
      'Made high-fidelity mockups in Sketch',
      'Presented work at the weekly design critique',
      'Prepared screens and specs for handoff',
      'Kept personas and pain points up to date',
      'Reworked navigation after a card sorting study',
      'Adapted layouts for responsive pages',
      'Took notes in customer interviews',
      'Refined typography and visual hierarchy',
      'Helped run {n} design sprint workshops',
    ],
    skills: [
      'Figma',
      'Prototyping',
      'User research',
      'Wireframing',
      'Design systems',
      'Usability testing',
      'UI design',
      'Miro',
    ],
    education: ['BFA Interaction Design, Port Ellery School of Art', 'BA Psychology, Larkfield University'],
  },
  neighbour: {
    titles: ['Artworker', 'Graphic Designer', 'Senior Graphic Designer'],
    employers: ['Inkwell Press', 'Marigold Agency', 'Studio Okapi', 'Harvest Moon Brewing'],
    summaries: [
      'Graphic designer with a soft spot for print.',
      'Brand designer for food, drink and the arts.',
    ],
    highlights: [
      'Created the logo and brand identity for {n} launches',
      'Designed packaging for a range of 1{n} products',
      'Directed photography for a seasonal catalog',
      'Wrote brand guidelines used by {n} agencies',
    ],
    duties: [
      'Laid out brochures and magazines in InDesign',
      'Drew icons and illustrations in Illustrator',
      'Retouched product photos in Photoshop',
      'Prepared artwork and checked proofs with the printer',
      'Designed posters, flyers and signage',
      'Made templates for social media',
      'Presented mood boards and concepts to clients',
      'Kept the font and image library in order',
    ],
    skills: ['Photoshop', 'Illustrator', 'InDesign', 'Typography', 'Print production', 'Branding'],
    education: [
      'BFA Graphic Design, Port Ellery School of Art',
      'Visual Communication diploma, Tamarack Community College',
    ],
  },
};
