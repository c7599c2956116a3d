import { writeAd } from '../company';
import type { Opening } from '../types';

export const NURSE: Opening = {
  job: {
    title: 'Registered Nurse',
    department: 'Clinics',
    location: 'Portland, OR',
    employment_type: 'full_time',
    description: writeAd({
      intro:
        'Join the team of six at our busiest walk-in clinic. You will work three 12-hour shifts a week, with no nights.',
      duties: [
        'Triage walk-in patients and carry out patient assessments',
        'Administer medication, vaccinations and IV therapy',
        'Provide wound care and follow infection control procedures',
        'Write care plans and keep electronic health records up to date',
      ],
      requirements: [
        'Current RN license',
        'Basic Life Support (BLS) certification',
        'Two years of patient care in an acute or outpatient setting',
        'Spanish is a plus',
      ],
      pay: '$46 to $58 an hour',
    }),
    questions: [
      { type: 'yes_no', text: 'Do you hold a current RN license?' },
      { type: 'yes_no', text: 'Can you work one weekend in three?' },
      {
        type: 'text',
        text: 'Tell us about a time you noticed that a patient was getting worse.',
        replies: {
          experienced: [
            'A post-op patient grew confused overnight. I rechecked his vitals, suspected sepsis and called the rapid response team.',
            'A walk-in with indigestion looked gray and sweaty, so I ran an ECG at once. She was in the cath lab within the hour.',
            'A regular stopped finishing her sentences. Her oxygen was 88%, so I started O2 and fetched the physician.',
          ],
          newcomer: [
            'I have not had that responsibility yet, but I would get help straight away.',
            'Someone felt faint where I work. I sat them down and stayed until help came.',
          ],
        },
      },
    ],
  },
  career: {
    titles: ['Staff Nurse', 'Registered Nurse', 'Charge Nurse'],
    employers: [
      'Cedar Hollow Hospital',
      'Larkfield Medical Center',
      'Two Rivers Urgent Care',
      'Juniper Ridge Health',
      'Marlow Bay Hospital',
    ],
    summaries: [
      'Nurse who stays calm on a busy ward and explains things in plain words.',
      'Acute and outpatient nurse, known for careful charting and clear handovers.',
      'Bedside nurse looking to move into community health.',
    ],
    highlights: [
      'Led triage and patient assessment for up to {n}0 emergency arrivals a shift',
      'Started IV therapy and managed infusions, including central lines',
      'Ran a weekly wound care clinic for post-operative and diabetic patients',
      'Cut catheter infections by {n}0% as the infection control lead for the ward',
      'Wrote care plans with physicians and an interdisciplinary team',
      'Trained {n} colleagues on Epic electronic health records',
      'Gave vaccinations at seasonal immunization clinics',
      'Administered medication, including insulin and controlled drugs',
    ],
    duties: [
      'Provided bedside patient care for {n} patients a shift on a med-surg unit',
      'Monitored vital signs and telemetry and reported changes to the physician',
      'Handled admissions and discharge teaching',
      'Gave injections and oral medication on schedule',
      'Collected specimens and followed up lab results',
      'Changed dressings and assessed pain after surgery',
      'Kept nursing charting accurate and gave the shift handover',
      'Supported families through hospice and palliative decisions',
      'Managed oxygen and glucose checks for geriatric patients',
      'Acted as preceptor to nursing students',
    ],
    skills: [
      'Patient care',
      'Triage',
      'IV therapy',
      'Wound care',
      'Medication administration',
      'Epic',
      'Care planning',
      'Spanish',
    ],
    education: ['BSN, Larkfield University', 'Associate Degree in Nursing, Tamarack Community College'],
    credential: 'RN license (Oregon), BLS, ACLS',
  },
  neighbour: {
    titles: ['Care Assistant', 'Home Health Aide', 'Senior Caregiver'],
    employers: [
      'Maple Court Assisted Living',
      'Hearthside Home Care',
      'Willowmere House',
      'Bluebell Respite Center',
    ],
    summaries: [
      'Patient, practical caregiver who puts dignity first.',
      'Caregiver with experience in both residential and home settings.',
    ],
    highlights: [
      'Supported {n} residents living with dementia',
      'Showed new aides how to use the hoist and gait belt safely',
      'Took temperature, pulse and blood pressure for the duty nurse',
      'Organized outings and a weekly music hour',
    ],
    duties: [
      'Helped residents with bathing, dressing and grooming',
      'Prepared meals and assisted with feeding',
      'Changed linen and kept rooms clean and safe',
      'Gave medication reminders and kept daily notes',
      'Drove clients to appointments and ran errands',
      'Answered call lights and repositioned residents overnight',
      'Offered companionship and kept relatives informed',
      'Helped with wheelchair transfers and daily walks',
    ],
    skills: [
      'Personal care',
      'Dementia care',
      'Moving and handling',
      'Meal preparation',
      'Record keeping',
      'First aid',
    ],
    education: ['High school diploma, Eastgate High', 'Caregiving certificate, Tamarack Community College'],
    credential: 'CPR and first aid',
  },
};
