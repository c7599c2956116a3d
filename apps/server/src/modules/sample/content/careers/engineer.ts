import { writeAd } from '../company';
import type { Opening } from '../types';

export const ENGINEER: Opening = {
  job: {
    title: 'Backend Engineer',
    department: 'Digital',
    location: 'Remote (US)',
    employment_type: 'full_time',
    description: writeAd({
      intro: 'Build the services behind our bookings, payments and café orders, in a team of five.',
      duties: [
        'Design and build REST APIs in TypeScript and Node.js',
        'Model data and tune queries in PostgreSQL',
        'Run services on AWS with Docker and Kubernetes',
        'Take part in code review and a light on-call rotation',
      ],
      requirements: [
        'Three years of backend development',
        'Strong SQL',
        'A habit of automated testing and CI/CD',
        'Kafka or Terraform is a plus',
      ],
      pay: '$135,000 to $165,000 a year',
    }),
    questions: [
      {
        type: 'text',
        text: 'Tell us about a production problem that you solved.',
        replies: {
          experienced: [
            'Checkout slowed down every noon. A missing index caused lock waits, and adding it cut p95 from 4 s to 90 ms.',
            'Retried webhooks charged some people twice. I added idempotency keys and a test that replays them.',
            'A worker leaked memory until it crashed. Heap snapshots led me to a cache with no limit.',
          ],
          newcomer: [
            'I have not run a production service, but I have fixed plenty of problems for colleagues.',
            'A script of mine failed overnight, so I added logging and an alert.',
          ],
        },
      },
      { type: 'yes_no', text: 'Are you willing to be on call one week in six?' },
      {
        type: 'text',
        text: 'When could you start?',
        replies: {
          experienced: ['After four weeks of notice.', 'In two weeks.', 'At the start of next month.'],
          newcomer: ['Right away.', 'In about a month.'],
        },
      },
    ],
  },
  career: {
    titles: ['Junior Developer', 'Software Engineer', 'Senior Backend Engineer'],
    employers: ['Bramble Software', 'Lumen Transit', 'Ledgerloop', 'Parcelwise', 'Fernway Health'],
    summaries: [
      'Backend engineer who prefers simple systems that are easy to run.',
      'Engineer with experience in payments and scheduling.',
      'Developer who enjoys databases and readable code.',
    ],
    highlights: [
      'Designed REST APIs in TypeScript and Node.js serving {n} million requests a day',
      'Cut PostgreSQL latency by {n}0% by rewriting SQL and adding indexes',
      'Moved {n} services to Docker and Kubernetes on AWS',
      'Built a CI/CD pipeline with automated testing on every pull request',
      'Split a monolith into event-driven microservices on Kafka',
      'Described our AWS infrastructure in Terraform',
      'Led backend development and code review for a team of {n}',
      'Added observability and wrote the on-call runbooks',
    ],
    duties: [
      'Added endpoints to a Python and Django service',
      'Wrote database schema migrations for MySQL',
      'Fixed bugs and wrote unit tests',
      'Put a Redis cache in front of slow queries',
      'Integrated payment webhooks and OAuth authentication',
      'Moved report generation to a background queue',
      'Worked in two-week sprints with Git and Jira',
      'Documented the API for the mobile team',
      'Refactored a legacy Java billing module',
      'Deployed weekly releases to Linux servers',
    ],
    skills: ['TypeScript', 'Node.js', 'PostgreSQL', 'SQL', 'Docker', 'AWS', 'REST APIs', 'Git', 'Python'],
    education: [
      'BS Computer Science, Larkfield University',
      'BEng Software Engineering, Port Ellery University',
    ],
  },
  neighbour: {
    titles: ['Help Desk Technician', 'IT Support Specialist', 'Senior IT Technician'],
    employers: ['Larkfield School District', 'Tidewater Freight', 'Halden & Pryce', 'Northway Outfitters'],
    summaries: [
      'IT technician who fixes the cause as well as the ticket.',
      'Support specialist, learning to program in the evenings.',
    ],
    highlights: [
      'Rolled out {n}00 laptops with Intune',
      'Automated account setup with PowerShell',
      'Moved {n} offices to Microsoft 365',
      'Wrote a knowledge base that cut repeat tickets by {n}0%',
    ],
    duties: [
      'Answered help desk tickets by phone and in person',
      'Managed user accounts in Active Directory',
      'Imaged Windows desktops and installed software',
      'Fixed printer, VPN and Wi-Fi problems',
      'Checked nightly backups and antivirus alerts',
      'Kept the hardware asset list current',
      'Set up meeting room equipment',
      'Escalated server faults to the vendor',
    ],
    skills: ['Windows', 'Active Directory', 'Troubleshooting', 'Networking', 'PowerShell', 'ServiceNow'],
    education: [
      'Associate degree in Information Technology, Tamarack Community College',
      'High school diploma, Northfield High',
    ],
    credential: 'CompTIA Network+',
  },
};
