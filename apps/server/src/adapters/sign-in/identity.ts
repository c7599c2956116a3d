export interface Identity {
  /** The provider's lasting id for the person; their email address can change. */
  subject: string;
  email: string;
  emailVerified: boolean;
  name: string;
}

export interface IdentityVerifier {
  /** Null for a bad token. Throws only when the signing keys can't be fetched. */
  verify(idToken: string): Promise<Identity | null>;
  /** Throws, with the reason, when nobody could sign in. */
  check(): Promise<void>;
}

/** "zoe.lee+jobs@example.com" gives "Zoe Lee". */
export function nameFromEmail(email: string): string {
  const words = email.replace(/[+@].*$/, '').match(/[^._-]+/g) ?? [email];
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}
