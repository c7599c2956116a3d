import { z } from 'zod';
import { hostName, isConfigured, isLoopbackHost, portNumber, type Endpoint } from '../delivery';
import { parseEnvironment, type Environment } from '../environment';

const receiptIds = z.enum(['same', 'decimal', 'hex'], 'must be same, decimal or hex');

export interface SmppSettings extends Endpoint {
  systemId: string;
  password: string;
  systemType: string;
  from: string;
  partsPerSecond: number;
  /** The base of the id in a receipt's text, when it isn't the base used on accepting. */
  receiptIds: z.infer<typeof receiptIds>;
}

const variables = z
  .object({
    SMPP_HOST: hostName,
    SMPP_PORT: portNumber,
    SMPP_SECURITY: z.enum(['tls', 'none'], 'must be tls or none'),
    SMPP_SYSTEM_ID: z.string(),
    SMPP_PASSWORD: z.string(),
    SMPP_SYSTEM_TYPE: z.string(),
    SMPP_PARTS_PER_SECOND: z.coerce.number().positive(),
    SMPP_RECEIPT_IDS: receiptIds,
    SMS_FROM: z
      .string()
      .regex(
        /^(\+[1-9]\d{6,14}|\d{3,8}|(?=.*[a-z])[a-z\d ]{1,11})$/i,
        'must be a number such as +15550100, a short code, or a name of up to 11 letters and digits',
      ),
  })
  .partial();

export function readSmppSettings(env: Environment): SmppSettings | null {
  const given = parseEnvironment(variables, env);
  if (!isConfigured(given, ['SMPP_HOST', 'SMPP_SYSTEM_ID', 'SMPP_PASSWORD', 'SMS_FROM'])) return null;
  const security = given.SMPP_SECURITY ?? (isLoopbackHost(given.SMPP_HOST) ? 'none' : 'tls');
  return {
    host: given.SMPP_HOST,
    port: given.SMPP_PORT ?? (security === 'tls' ? 3550 : 2775),
    security,
    systemId: given.SMPP_SYSTEM_ID,
    password: given.SMPP_PASSWORD,
    systemType: given.SMPP_SYSTEM_TYPE ?? '',
    from: given.SMS_FROM,
    partsPerSecond: given.SMPP_PARTS_PER_SECOND ?? 10,
    receiptIds: given.SMPP_RECEIPT_IDS ?? 'same',
  };
}
