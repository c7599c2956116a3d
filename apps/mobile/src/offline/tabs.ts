/** A phone runs one copy of the app, so there is nobody to take turns with. */
export function aloneAmongTabs(_name: string, work: () => Promise<void>): Promise<void> {
  return work();
}

export function onChangeInOtherTab(_prefix: string, _listener: () => void): () => void {
  return () => undefined;
}
