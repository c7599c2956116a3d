import { writeAd } from '../company';
import type { Opening } from '../types';

export const ACCOUNTANT: Opening = {
  job: {
    title: 'Accountant',
    department: 'Finance',
    location: 'Portland, OR (hybrid)',
    employment_type: 'part_time',
    description: writeAd({
      intro: 'Keep the books for our clinics and cafés, four days a week, in a finance team of three.',
      duties: [
        'Run the month-end close and post journal entries to the general ledger',
        'Prepare account reconciliations and financial statements',
        'Oversee accounts payable and accounts receivable',
        'Support budgeting and the annual audit',
      ],
      requirements: [
        "Bachelor's degree in accounting or equivalent experience",
        'Working knowledge of GAAP',
        'Advanced Excel',
        'CPA and NetSuite experience are a plus',
      ],
      pay: '$64,000 to $74,000 a year for 32 hours a week',
    }),
    questions: [
      { type: 'yes_no', text: 'Have you run a month-end close yourself?' },
      {
        type: 'text',
        text: 'Which accounting systems have you used, and for what?',
        replies: {
          experienced: [
            'NetSuite for the ledger and consolidation, with Excel for the board pack.',
            'QuickBooks for years, then I led our move to NetSuite.',
            'Sage for payables and fixed assets, and Excel for reconciliations.',
          ],
          newcomer: [
            'Mainly Excel, for simple tracking.',
            'None day to day, though I pick up new software quickly.',
          ],
        },
      },
    ],
  },
  career: {
    titles: ['Junior Accountant', 'Staff Accountant', 'Senior Accountant'],
    employers: [
      'Halden & Pryce',
      'Millrace Foods',
      'Orchard Lane Dental Group',
      'Tidewater Freight',
      'Bramble Software',
    ],
    summaries: [
      'Accountant who likes a clean balance sheet and an early close.',
      'Accountant with experience of multi-site businesses.',
      'Careful accountant who can explain the numbers to anyone.',
    ],
    highlights: [
      'Shortened the month-end close by {n} days',
      'Prepared financial statements under GAAP for {n} entities',
      'Owned the general ledger and reviewed all journal entries',
      'Cleared a backlog of {n}0 account reconciliations',
      'Led the move from QuickBooks to NetSuite',
      'Built the annual budget and variance reports in Excel',
      'Prepared workpapers for the audit, with no adjustments',
      'Supervised accounts payable and accounts receivable',
    ],
    duties: [
      'Posted accruals, prepayments and depreciation',
      'Completed weekly bank reconciliations',
      'Coded vendor invoices and prepared payment runs',
      'Kept the fixed asset register',
      'Filed quarterly sales tax returns and annual 1099s',
      'Checked expense reports against policy',
      'Investigated discrepancies in the trial balance',
      'Recorded payroll and intercompany postings',
      'Updated the cash flow forecast',
      'Maintained the chart of accounts',
    ],
    skills: [
      'General ledger',
      'Reconciliations',
      'GAAP',
      'Excel',
      'NetSuite',
      'Accounts payable',
      'Financial reporting',
      'QuickBooks',
    ],
    education: ['BS Accounting, Larkfield University', 'Bachelor of Commerce, Port Ellery University'],
    credential: 'CPA',
  },
  neighbour: {
    titles: ['Bank Teller', 'Personal Banker', 'Senior Personal Banker'],
    employers: ['Harborlight Credit Union', 'First Tamarack Bank', 'Stonebridge Savings', 'Elk Valley Bank'],
    summaries: [
      'Banker who enjoys helping people sort out their money.',
      'Accurate, discreet and good with customers.',
    ],
    highlights: [
      'Opened {n}0 checking and savings accounts a month',
      'Balanced the vault and ATM under dual control',
      'Stopped {n} fraud attempts in one year',
      'Referred customers for mortgages and small business loans',
    ],
    duties: [
      'Processed deposits, withdrawals and wire transfers',
      'Balanced a cash drawer daily',
      'Explained credit cards and overdraft options',
      'Helped members set up online banking',
      'Checked identity documents under KYC rules',
      'Took consumer loan applications',
      'Issued cashier checks and money orders',
      'Prepared the branch for compliance reviews',
    ],
    skills: ['Retail banking', 'Cash handling', 'Cross-selling', 'KYC', 'Customer service', 'Excel'],
    education: [
      'Associate degree in Business, Tamarack Community College',
      'BA Economics, Larkfield University',
    ],
    credential: 'Notary public',
  },
};
