import { between, oneOf, type Random } from './random';
import type { SampleApplicant } from './types';

export type Person = Pick<SampleApplicant, 'first_name' | 'last_name' | 'email' | 'phone'>;

const FIRST_NAMES =
  `Aaliyah Adrián Aiko Amara Anders Anika Arjun Beatriz Bilal Camille Chidi Chloe Dalia Darnell Dmitri
  Elena Emeka Esther Farah Felix Grace Hana Hassan Imani Inés Isaac Jamal Jasmine Joon José Kai Kavya Keisha Kenji
  Lars Leila Liam Linh Lucía Malik Marcus Marta Mateo Mei Miriam Nadia Naveen Niamh Noah Olga Omar Priya Rafael Rosa
  Samir Sofia Tariq Thandi Tomás Uma Victor Wei Yusuf Zoë`.split(/\s+/);
const LAST_NAMES =
  `Abara Adeyemi Alvarez Andersen Banerjee Bennett Brooks Castillo Chen Cohen Costa Demir Diallo Dubois
  Eriksen Farouk Fernández Fischer García Gupta Haddad Hoang Ibrahim Ivanov Jackson Kahale Kamau Kaplan Khan Kim
  Kowalski Larsen Lindqvist Mbeki Mendoza Moreau Müller Murphy Nakamura Nguyen Novak O'Brien Okafor Park Patel
  Petrenko Quinn Rahman Reyes Rossi Santos Sato Silva Singh Tanaka Tesfaye Thompson Walker Wong Yilmaz`.split(
    /\s+/,
  );
const AREA_CODES = ['503', '541', '971', '206', '360', '208', '415'];

function mailboxPart(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[^a-z]/gi, '')
    .toLowerCase();
}

/** Addresses are at example.com and numbers in 555-0100 to 555-0199, so neither reaches anyone. */
export function makePerson(random: Random): Person {
  const first_name = oneOf(random, FIRST_NAMES);
  const last_name = oneOf(random, LAST_NAMES);
  return {
    first_name,
    last_name,
    email: `${mailboxPart(first_name)}.${mailboxPart(last_name)}${between(random, 1, 29)}@example.com`,
    phone: random() < 0.7 ? `+1${oneOf(random, AREA_CODES)}5550${between(random, 100, 199)}` : null,
  };
}
