/** A reason not to start that the operator can fix. Its message is printed alone, without a stack trace. */
export class StartupProblem extends Error {
  override readonly name = 'StartupProblem';
}
