import { writeAd } from '../company';
import type { Opening } from '../types';

export const STORE_MANAGER: Opening = {
  job: {
    title: 'Store Manager',
    department: 'Cafés and shops',
    location: 'Eugene, OR',
    employment_type: 'full_time',
    description: writeAd({
      intro: 'Run our Eugene shop and café, with a team of fourteen and about 400 customers a day.',
      duties: [
        'Lead daily store operations and set the standard for customer service',
        'Hire, coach and schedule the team',
        'Own the P&L and meet monthly sales targets',
        'Look after inventory, merchandising and loss prevention',
      ],
      requirements: [
        'Two years of retail management',
        'Experience of team management and staff training',
        'Confidence with cash handling and POS systems',
        'Food safety certification is a plus',
      ],
      pay: '$62,000 to $72,000 a year, plus a bonus',
    }),
    questions: [
      { type: 'yes_no', text: 'Can you work early mornings and Saturdays?' },
      {
        type: 'text',
        text: 'What did you change that improved your last store?',
        replies: {
          experienced: [
            'I moved shifts to match footfall. Lines got shorter and sales rose 9% with the same labor hours.',
            'Weekly cycle counts on our top fifty items halved shrink in six months.',
            'I gave every new hire a buddy for a month, and far fewer people left.',
          ],
          newcomer: [
            'I suggested a clearer handover list, which the team still uses.',
            'I have not run a store, but I often cover for my supervisor.',
          ],
        },
      },
      { type: 'yes_no', text: 'Have you managed a team of ten or more?' },
    ],
  },
  career: {
    titles: ['Retail Supervisor', 'Assistant Store Manager', 'Store Manager'],
    employers: [
      'Thistle Market',
      'Copper Kettle Goods',
      'Northway Outfitters',
      'Paper Lantern Books',
      'Greenacre Grocers',
    ],
    summaries: [
      'Retail manager who is happiest on the sales floor.',
      'Store leader with a record of keeping good people.',
      'Hands-on manager of busy neighborhood stores.',
    ],
    highlights: [
      'Ran store operations and the P&L for a ${n} million location',
      'Beat sales targets for {n} quarters in a row',
      'Cut shrink by {n}0% with a new loss prevention routine',
      'Hired, trained and supervised a team of 1{n} associates',
      'Owned scheduling and kept labor within budget',
      'Rebuilt inventory management around weekly cycle counts',
      'Planned seasonal merchandising and window displays',
      'Led staff training on a new POS system',
    ],
    duties: [
      'Opened and closed the store as keyholder',
      'Handled cash, deposits and register audits',
      'Resolved customer complaints and returns',
      'Received shipments and organized the stockroom',
      'Set promotions and markdowns to the planogram',
      'Coached associates on customer service',
      'Reported conversion and footfall to the district manager',
      'Covered the sales floor at peak times',
      'Prepared the store for the annual stocktake',
      'Approved timesheets for payroll',
    ],
    skills: [
      'Retail management',
      'Team management',
      'Scheduling',
      'Merchandising',
      'Inventory',
      'Cash handling',
      'Customer service',
      'Excel',
    ],
    education: [
      'BA Business, Larkfield University',
      'Associate degree in Retail Management, Tamarack Community College',
    ],
    credential: 'ServSafe food safety certificate',
  },
  neighbour: {
    titles: ['Server', 'Barista', 'Head Barista'],
    employers: ['Little Wren Coffee', 'The Tin Cup', 'Saltgrass Kitchen', 'Morning Ferry Café'],
    summaries: [
      'Barista who remembers the regulars and their orders.',
      'Quick, friendly and steady in the morning rush.',
    ],
    highlights: [
      'Taught {n} new starters espresso and latte art',
      'Created a seasonal drinks menu',
      'Placed the weekly coffee and milk order',
      'Came second in a regional brewing contest',
    ],
    duties: [
      'Prepared coffee and tea for {n}00 guests a day',
      'Took orders and payments at the counter',
      'Dialed in the grinder each morning',
      'Cleaned the bar and restocked at closing',
      'Served tables during weekend brunch',
      'Answered questions about allergens',
      'Ran tastings of new roasts',
      'Set up the pastry case before opening',
    ],
    skills: ['Espresso', 'Latte art', 'Table service', 'Customer service', 'Cash handling', 'Teamwork'],
    education: ['High school diploma, Eastgate High', 'Hospitality certificate, Tamarack Community College'],
    credential: 'Food handler card',
  },
};
