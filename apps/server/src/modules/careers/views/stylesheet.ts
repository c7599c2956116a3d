export const STYLESHEET = `
:root { color-scheme: light dark; --page: #F6F7FB; --surface: #FFFFFF; --line: #E1E4EE; --edge: #85899E;
  --ink: #1A1B2E; --soft: #63677E; --fill: #6A57E0; --accent: #5B47D6; --tint: #EFECFE; --danger: #B42330 }
@media (prefers-color-scheme: dark) {
  :root { --page: #0E0E16; --surface: #181826; --line: #2C2C3E; --edge: #74788F; --ink: #F2F3F9;
    --soft: #9DA1B8; --accent: #A89EFA; --tint: #26224A; --danger: #FF9AA2 }
}
* { box-sizing: border-box }
body { margin: 0 auto; max-width: 44rem; padding: 0 1rem 3rem; background: var(--page); color: var(--ink);
  font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
h1 { font-size: clamp(1.75rem, 6vw, 2.5rem); line-height: 1.15; letter-spacing: -.02em; margin: 1.25rem 0 .75rem }
h2 { font-size: 1.25rem; line-height: 1.3; margin: 0 0 .5rem }
a { color: var(--accent) }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px }
header { padding-top: 1rem }
header a { display: inline-flex; align-items: center; gap: .75rem; min-height: 44px; color: inherit;
  font-weight: 700; text-decoration: none }
.mark { display: grid; place-items: center; flex: none; width: 2.5rem; height: 2.5rem; border-radius: .75rem;
  background: var(--fill); color: #fff }
.soft { color: var(--soft); font-weight: 400 }
.small { font-size: .875rem; margin: .375rem 0 0 }
.card { display: block; margin-top: 1rem; padding: 1.25rem; border: 1px solid var(--line); border-radius: 1.125rem;
  background: var(--surface) }
a.card { color: inherit; text-decoration: none }
a.card:hover, a.card:active { border-color: var(--accent) }
.prose { white-space: pre-wrap; margin: 0 }
.jobs, .facts { list-style: none; margin: 0; padding: 0 }
.facts { display: flex; flex-wrap: wrap; gap: .375rem }
.facts li { padding: .1875rem .75rem; border-radius: 1rem; background: var(--tint); color: var(--accent);
  font-size: .875rem; font-weight: 600 }
.button { display: block; width: 100%; margin-top: 1.25rem; padding: .8125rem 1.5rem; border: 0; border-radius: .875rem;
  background: var(--fill); color: #fff; font: inherit; font-weight: 700; text-align: center; text-decoration: none;
  cursor: pointer }
.button:hover, .button:active { filter: brightness(.9) }
.field { min-width: 0; margin: 1.125rem 0 0; padding: 0; border: 0 }
.field > label, legend { display: block; margin-bottom: .375rem; padding: 0; font-weight: 600 }
.field > input, textarea, .choices label { display: block; width: 100%; min-height: 48px; padding: .625rem .875rem;
  border: 1px solid var(--edge); border-radius: .75rem; background: var(--page); color: inherit; font: inherit }
input, textarea { scroll-margin-top: 4rem }
textarea { resize: vertical }
.field > [type=file] { border-style: dashed; padding: .5rem }
::file-selector-button { min-height: 44px; margin-right: .75rem; padding: 0 1rem; border: 0; border-radius: .5rem;
  background: var(--tint); color: var(--accent); font: inherit; font-weight: 600 }
.choices { display: flex; gap: .75rem }
.choices label { display: flex; align-items: center; gap: .625rem; cursor: pointer }
.choices label:has(:checked) { border-color: var(--accent); background: var(--tint) }
.choices input { width: 1.25rem; height: 1.25rem; margin: 0; accent-color: var(--fill) }
.kept { margin: 0 0 .5rem; padding: .625rem .875rem; border-radius: .75rem; background: var(--tint) }
.field > [aria-invalid=true], .problems { border: 2px solid var(--danger) }
.error, .problems a { color: var(--danger); font-weight: 600 }
.problems ul { margin: 0; padding-left: 1.25rem }
.problems a { display: block; padding: .625rem 0 }
@media (min-width: 40rem) { .card { padding: 1.75rem } .button { width: fit-content } }
`;
