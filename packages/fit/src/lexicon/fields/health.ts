import { defineField } from './define';

export const HEALTH = defineField({
  name: 'Health and care',
  vocabulary: `patient, clinical, medical, hospital, clinic, health, healthcare, care, treatment, physician, nurse,
    medication, diagnosis, HIPAA, chart, therapy, discharge, infection, vital signs, CPR, outpatient, inpatient`,
  skills: {
    skill: `Patient care = nursing care, Medication administration = administer medication,
      Patient assessment = nursing assessment = assess patients, Care planning = care plan = plan of care,
      Wound care = dressing changes, IV therapy = intravenous = cannulation, Infection control = infection prevention`,
    licence: `Nursing licence = RN = registered nurse = NMC = LPN, Basic life support = BLS`,
    tool: `Electronic health records = EHR = EMR = electronic medical records`,
  },
  occupations: [
    {
      titles: `Registered nurse, nurse, RN, staff nurse, charge nurse, RGN, nurse practitioner, LPN, LVN,
        nurse manager, clinical nurse`,
      core: `Patient care, Nursing licence, Medication administration, Patient assessment, Care planning,
        Basic life support, Electronic health records, Wound care, IV therapy, Infection control`,
      vocabulary: `nursing, patient, bedside, ward, ICU, acute, triage, medication, IV, wound, catheter, vital signs,
        discharge, admission, physician, charting, telemetry, med-surg, post-operative, pain, injection, infusion,
        oxygen, ventilator, cardiac, pediatric, geriatric, hospice, palliative, rehabilitation, emergency room, trauma,
        BSN, ACLS, BLS, dressing, specimen, glucose, insulin, tracheostomy, handover, preceptor, interdisciplinary,
        oncology, surgical, hospital, home health, immunization, sepsis, acuity`,
    },
  ],
});
