export async function aloneAmongTabs(name: string, work: () => Promise<void>): Promise<void> {
  // Browsers offer locks on HTTPS and localhost only. Elsewhere, idempotency keys still stop a double write.
  await (navigator.locks ? navigator.locks.request(name, work) : work());
}

export function onChangeInOtherTab(prefix: string, listener: () => void): () => void {
  const handle = (event: StorageEvent): void => {
    if (event.key?.startsWith(prefix)) listener();
  };
  window.addEventListener('storage', handle);
  return () => window.removeEventListener('storage', handle);
}
