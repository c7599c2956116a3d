import { phoneNumber } from '@hiredeck/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { proposeContactDetails } from '../contactDetails';

it.each([
  ["CURRICULUM VITAE\nZOË O'NEIL\nStaff Nurse", 'cv.pdf', 'Zoë', "O'Neil"],
  ['Senior Software Engineer\nDr. Ada K. Okafor, PhD', 'cv.pdf', 'Ada', 'Okafor'],
  ['Personal details\nName: Jan van der Berg', 'cv.pdf', 'Jan', 'van der Berg'],
  ['LIAM\nMCDONALD\nChef', 'cv.pdf', 'Liam', 'McDonald'],
  ['Mei Chen mei@example.com | Leeds', 'cv.pdf', 'Mei', 'Chen'],
  ['Machine Learning\nPublic Speaking\nPriya Nair\npnair@example.com', 'cv.pdf', 'Priya', 'Nair'],
  ['Skills\nwelding and cutting', 'Tomas_Novak-CV final (2).docx', 'Tomas', 'Novak'],
  ['write to sam.lee84@example.com', 'scan001.pdf', 'Sam', 'Lee'],
  ['Work Experience\nSales Manager', 'IMG_2041.jpg', '', ''],
])('proposes the name in %j', (text, fileName, firstName, lastName) => {
  expect(proposeContactDetails(text, fileName)).toMatchObject({ firstName, lastName });
});

it.each([
  ['Tel: +44 (0)7700 900123', undefined, '+447700900123'],
  ['020 7946 0123', 'GB', '+442079460123'],
  ['Springfield, CA 94588 (555) 123-4567', undefined, '5551234567'],
  ['Fax: (858) 555-1003\nCell: (858) 555-1002', 'US', '+18585551002'],
  ['Phone: 555-0100', undefined, '5550100'],
  ['2015 - 2019\n01.02.2015 - 03.04.2019\nLicence no. 1234567890', 'DE', null],
])('proposes the phone in %j', (text, country, phone) => {
  expect(proposeContactDetails(text, 'cv.pdf', country).phone).toBe(phone);
});

it("takes the candidate's email and never a referee's", () => {
  expect(proposeContactDetails('E-mail:Ada.O@Example.co.uk.', 'cv.pdf').email).toBe('ada.o@example.co.uk');
  const cv = 'Ada Okafor\nReferences\nBo Lind bo@example.com +44 7700 900123';
  expect(proposeContactDetails(cv, 'cv.pdf')).toEqual({
    firstName: 'Ada',
    lastName: 'Okafor',
    email: null,
    phone: null,
  });
});

it('proposes only phone numbers that the candidate form accepts', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'0123456789 +()-.'),
    minLength: 8,
    maxLength: 30,
    size: 'max',
  });
  const property = fc.property(text, (written) => {
    const { phone } = proposeContactDetails(`Phone: ${written}`, 'cv.pdf', 'GB');
    expect(phone === null || phoneNumber.safeParse(phone).success).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
