import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { emailAddress } from '@hiredeck/contract';
import { z } from 'zod';
import {
  hostName,
  isConfigured,
  isLoopbackHost,
  portNumber,
  type Endpoint,
  type Security,
} from '../delivery';
import { parseEnvironment, type Environment } from '../environment';
import { domainOf } from './addressing';

export interface SmtpSettings extends Endpoint {
  login: { user: string; pass: string } | null;
  from: string;
  /** The mailbox that answers go to, with a token added after a plus. */
  replyTo: string;
  connections: number;
  dkim: { domainName: string; keySelector: string; privateKey: string } | null;
  /** Reports are asked for only when an inbox is there to read them. */
  asksForReports: boolean;
}

export interface ImapSettings extends Endpoint {
  login: { user: string; pass: string };
  mailbox: string;
}

const security = z.enum(['tls', 'starttls', 'none'], 'must be tls, starttls or none');

const smtpVariables = z
  .object({
    SMTP_HOST: hostName,
    SMTP_PORT: portNumber,
    SMTP_SECURITY: security,
    SMTP_CONNECTIONS: z.coerce.number().int().min(1).max(50),
    SMTP_USER: z.string(),
    SMTP_PASSWORD: z.string(),
    MAIL_FROM: emailAddress,
    MAIL_REPLY_TO: emailAddress,
    DKIM_SELECTOR: z.string(),
    DKIM_KEY_FILE: z.string(),
    DKIM_DOMAIN: z.hostname(),
  })
  .partial();
const smtpLoginVariables = smtpVariables.pick({ SMTP_USER: true, SMTP_PASSWORD: true });
const dkimVariables = smtpVariables.pick({ DKIM_SELECTOR: true, DKIM_KEY_FILE: true, DKIM_DOMAIN: true });

const imapVariables = z
  .object({
    IMAP_HOST: hostName,
    IMAP_PORT: portNumber,
    IMAP_SECURITY: security,
    IMAP_USER: z.string(),
    IMAP_PASSWORD: z.string(),
    IMAP_MAILBOX: z.string(),
  })
  .partial();

function defaultSecurity(host: string, onTlsPort: boolean): Security {
  if (onTlsPort) return 'tls';
  return isLoopbackHost(host) ? 'none' : 'starttls';
}

function readDkim(env: Environment, from: string): SmtpSettings['dkim'] {
  const given = parseEnvironment(dkimVariables, env);
  if (!isConfigured(given, ['DKIM_SELECTOR', 'DKIM_KEY_FILE'])) return null;
  try {
    const privateKey = readFileSync(given.DKIM_KEY_FILE, 'utf8');
    createPrivateKey(privateKey);
    return { domainName: given.DKIM_DOMAIN ?? domainOf(from), keySelector: given.DKIM_SELECTOR, privateKey };
  } catch (cause) {
    throw new Error('DKIM_KEY_FILE: must be a readable file with a PEM private key', { cause });
  }
}

export function readSmtpSettings(env: Environment): SmtpSettings | null {
  const given = parseEnvironment(smtpVariables, env);
  if (!isConfigured(given, ['SMTP_HOST', 'MAIL_FROM'])) return null;
  const login = parseEnvironment(smtpLoginVariables, env);
  const port = given.SMTP_PORT ?? (given.SMTP_SECURITY === 'tls' ? 465 : 587);
  return {
    host: given.SMTP_HOST,
    port,
    security: given.SMTP_SECURITY ?? defaultSecurity(given.SMTP_HOST, port === 465),
    login: isConfigured(login, ['SMTP_USER', 'SMTP_PASSWORD'])
      ? { user: login.SMTP_USER, pass: login.SMTP_PASSWORD }
      : null,
    from: given.MAIL_FROM,
    replyTo: given.MAIL_REPLY_TO ?? given.MAIL_FROM,
    connections: given.SMTP_CONNECTIONS ?? 5,
    dkim: readDkim(env, given.MAIL_FROM),
    asksForReports: readImapSettings(env) !== null,
  };
}

export function readImapSettings(env: Environment): ImapSettings | null {
  const given = parseEnvironment(imapVariables, env);
  if (!isConfigured(given, ['IMAP_HOST', 'IMAP_USER', 'IMAP_PASSWORD'])) return null;
  const port = given.IMAP_PORT ?? ((given.IMAP_SECURITY ?? 'tls') === 'tls' ? 993 : 143);
  return {
    host: given.IMAP_HOST,
    port,
    security: given.IMAP_SECURITY ?? defaultSecurity(given.IMAP_HOST, port === 993),
    login: { user: given.IMAP_USER, pass: given.IMAP_PASSWORD },
    mailbox: given.IMAP_MAILBOX ?? 'INBOX',
  };
}
