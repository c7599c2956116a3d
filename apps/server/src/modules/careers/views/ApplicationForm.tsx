import { LIMITS, type Question } from '@hiredeck/contract';
import type { ComponentChildren, VNode } from 'preact';
import type { JobRow } from '../../../db/schema/jobs';
import { answerField, CV_FIELD, formQuestions, KEPT_CV_FIELD, YES_NO, type FieldTexts } from '../form';
import type { FormState } from '../submitApplication';

const CONTACT_FIELDS = [
  { name: 'first_name', label: 'First name', type: 'text', autocomplete: 'given-name', required: true },
  { name: 'last_name', label: 'Last name', type: 'text', autocomplete: 'family-name', required: false },
  { name: 'email', label: 'Email', type: 'email', autocomplete: 'email', required: true },
  { name: 'phone', label: 'Phone', type: 'tel', autocomplete: 'tel', required: false },
] as const;

export function Problems({ job, errors }: { job: JobRow; errors: FieldTexts }): VNode {
  const labels = new Map<string, string>([
    ...CONTACT_FIELDS.map(({ name, label }) => [name, label] as const),
    [CV_FIELD, 'CV'],
    ...formQuestions(job).map((question) => [answerField(question), question.text] as const),
  ]);
  return (
    <div class="card problems" role="alert">
      <h2>Your application isn&apos;t sent yet</h2>
      <ul>
        {Object.entries(errors).map(([name, message]) => (
          <li key={name}>
            {labels.has(name) ? <a href={`#${name}`}>{`${labels.get(name)}: ${message}`}</a> : message}
          </li>
        ))}
      </ul>
    </div>
  );
}

function control(
  name: string,
  { errors }: FormState,
): { id: string; name: string; 'aria-invalid'?: true; 'aria-describedby'?: string } {
  return errors[name]
    ? { id: name, name, 'aria-invalid': true, 'aria-describedby': `${name}-error` }
    : { id: name, name };
}

function FieldError({ name, state }: { name: string; state: FormState }): VNode | null {
  return state.errors[name] ? (
    <p class="error small" id={`${name}-error`}>
      {state.errors[name]}
    </p>
  ) : null;
}

function Field(props: { name: string; label: string; state: FormState; children: ComponentChildren }): VNode {
  return (
    <div class="field">
      <label for={props.name}>{props.label}</label>
      {props.children}
      <FieldError name={props.name} state={props.state} />
    </div>
  );
}

function QuestionField({ question, state }: { question: Question; state: FormState }): VNode {
  const name = answerField(question);
  const value = state.values[name];
  if (question.type === 'text') {
    return (
      <Field name={name} label={question.text} state={state}>
        <textarea {...control(name, state)} rows={4} maxLength={LIMITS.answerCharacters} value={value} />
      </Field>
    );
  }
  return (
    <fieldset class="field" id={name} aria-describedby={control(name, state)['aria-describedby']}>
      <legend>{question.text}</legend>
      <div class="choices">
        {YES_NO.map((choice) => (
          <label key={choice}>
            <input type="radio" name={name} value={choice} checked={value === choice} />
            {choice}
          </label>
        ))}
      </div>
      <FieldError name={name} state={state} />
    </fieldset>
  );
}

export function ApplicationForm(props: {
  job: JobRow;
  company: string;
  action: string;
  state: FormState;
}): VNode {
  const { job, company, action, state } = props;
  return (
    <form class="card" id="apply" method="post" action={action} enctype="multipart/form-data">
      <h2>Your application</h2>
      <p class="soft small">Your first name and email are required.</p>
      {CONTACT_FIELDS.map(({ name, label, ...attributes }) => (
        <Field key={name} name={name} label={label} state={state}>
          <input {...control(name, state)} {...attributes} value={state.values[name]} />
        </Field>
      ))}
      <Field name={CV_FIELD} label="CV" state={state}>
        {state.keptCv && (
          <p class="kept">
            <strong>{state.keptCv.name}</strong> is attached. Choose a file only to replace it.
            <input type="hidden" name={KEPT_CV_FIELD} value={state.keptCv.token} />
          </p>
        )}
        <input {...control(CV_FIELD, state)} type="file" />
        <p class="soft small">PDF or Word works best. Up to {LIMITS.cvBytes / 2 ** 20} MB.</p>
      </Field>
      {formQuestions(job).map((question) => (
        <QuestionField key={question.id} question={question} state={state} />
      ))}
      <button class="button" type="submit">
        Send application
      </button>
      <p class="soft small">
        {company} stores what you send to consider you for this job. Software compares it with the job&apos;s
        requirements to help the hiring team sort applications. Contact {company} to see or delete your data.
      </p>
    </form>
  );
}
