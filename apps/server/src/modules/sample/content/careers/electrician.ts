import { writeAd } from '../company';
import type { Opening } from '../types';

export const ELECTRICIAN: Opening = {
  job: {
    title: 'Maintenance Electrician',
    department: 'Facilities',
    location: 'Salem, OR',
    employment_type: 'full_time',
    description: writeAd({
      intro:
        'Keep the power on across our clinics and cafés. You will plan your own week and take a company van home.',
      duties: [
        'Carry out electrical installation for refits, including conduit and lighting',
        'Troubleshoot faults in electrical panels, kitchen equipment and generators',
        'Run the preventive maintenance and electrical testing schedule',
        'Work from blueprints and keep every site up to the NEC',
      ],
      requirements: [
        'Journeyman electrician license',
        'Three years of commercial wiring experience',
        "A valid driver's license",
        'Experience with fire alarm systems is a plus',
      ],
      pay: '$42 to $51 an hour',
    }),
    questions: [
      { type: 'yes_no', text: 'Do you hold a journeyman license?' },
      {
        type: 'text',
        text: 'Describe a difficult fault that you traced.',
        replies: {
          experienced: [
            'A breaker tripped only on wet days. I meggered each run and found a nicked cable in an outside conduit.',
            'Lights flickered across one floor. It was a loose shared neutral in a junction box above the ceiling.',
            'A motor kept overheating. I measured the phases and found a burnt contactor pole.',
          ],
          newcomer: [
            'Mostly small things such as a dead outlet. I pass bigger faults to a licensed colleague.',
            'I have not done this at work, but I am handy and keen to learn.',
          ],
        },
      },
    ],
  },
  career: {
    titles: ['Apprentice Electrician', 'Electrician', 'Lead Electrician'],
    employers: [
      'Brightline Electric',
      'Kestrel Building Services',
      'Ostrander & Sons',
      'Millrace Foods',
      'Pinecone Power',
    ],
    summaries: [
      'Commercial electrician who leaves tidy panels and clear labels.',
      'Electrician with a mix of new construction and service work.',
      'Safety-minded electrician, used to working in occupied buildings.',
    ],
    highlights: [
      'Installed electrical panels and transformers for {n} commercial refits',
      'Planned preventive maintenance for generators and switchgear at {n} sites',
      'Did the troubleshooting on three-phase motors, relays and VFDs',
      'Laid out work from blueprints and passed NEC inspections the first time',
      'Carried out electrical testing with a multimeter and megger',
      'Installed and serviced fire alarm systems and emergency lighting',
      'Bent and ran EMT and rigid conduit for a clinic extension',
      'Supervised {n} apprentices on electrical installation work',
    ],
    duties: [
      'Pulled wire and terminated cable on residential jobs',
      'Fitted outlets, switches and lighting fixtures',
      'Replaced breakers and fuses on service calls',
      'Rewired older houses and upgraded their grounding',
      'Followed lockout procedures on every circuit',
      'Mounted junction boxes and cable tray',
      'Ran low voltage wiring for door controls',
      'Kept the van stocked and wrote up each work order',
      'Converted {n} warehouses to LED lighting',
      'Completed service upgrades with the local utility',
    ],
    skills: [
      'Commercial wiring',
      'Conduit',
      'Troubleshooting',
      'Blueprint reading',
      'NEC',
      'Motor controls',
      'Preventive maintenance',
      "Driver's license",
    ],
    education: [
      'Four-year electrical apprenticeship, Valley Trades Institute',
      'Electrical Technology diploma, Tamarack Community College',
    ],
    credential: "Journeyman electrician license, OSHA 30, driver's license",
  },
  neighbour: {
    titles: ['Plumbing Apprentice', 'Plumber', 'Service Plumber'],
    employers: ['Clearwater Plumbing', 'Dunmore Mechanical', 'Rainier Drain Company', 'Foxglove Homes'],
    summaries: [
      'Plumber who turns up on time and cleans up afterward.',
      'Service plumber with residential and restaurant experience.',
    ],
    highlights: [
      'Roughed in plumbing for {n}0 apartments from blueprints',
      'Replaced boilers and water heaters in occupied buildings',
      'Tested backflow valves for {n} restaurants',
      'Took the emergency call-out phone one week in four',
    ],
    duties: [
      'Cleared drains and sewer lines with a snake and jetter',
      'Soldered copper and ran PEX and PVC pipe',
      'Installed sinks, toilets, faucets and showers',
      'Traced and repaired leaks under slabs',
      'Pressure tested gas lines before inspection',
      'Quoted small repairs and took payment on site',
      'Serviced sump pumps and grease traps',
      'Ordered fittings and kept the truck stocked',
    ],
    skills: [
      'Pipefitting',
      'Soldering',
      'Drain cleaning',
      'Leak detection',
      'Power tools',
      "Driver's license",
    ],
    education: ['Plumbing apprenticeship, Valley Trades Institute', 'High school diploma, Northfield High'],
    credential: 'OSHA 10',
  },
};
