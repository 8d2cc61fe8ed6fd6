import {z} from 'zod';

const DEFAULT_SMS_TEMPLATE =
  '{code} is your Dinavaravu sign-in code. It is valid for 5 minutes.';

export const DEFAULT_RATE_LIMITS = {
  codeIntervalSeconds: 60,
  codesPerPhonePerDay: 10,
  // Mobile carriers put many subscribers behind one address.
  codesPerAddressPerHour: 300,
  codesPerHour: 10_000,
  verificationsPerAddressPerHour: 1500,
  requestsPerTokenPerMinute: 1200,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

/** The settings that request handling depends on. */
export type AppConfig = {
  authSecret: string;
  trialDays: number;
  supportContact: string | null;
  /** Express's `trust proxy`: a hop count or a list of addresses. */
  trustProxy: number | string[];
  rateLimits: RateLimits;
};

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxyListSchema = z
  .string()
  .transform(text => text.split(',').map(address => address.trim()))
  .pipe(z.array(proxyAddressSchema));

const environmentSchema = z.object({
  DATA_DIRECTORY: z.string().min(1),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  SMS_FROM_ADDRESS: z.email(),
  SMS_GATEWAY_ADDRESS: z
    .string()
    .regex(
      /^[\w.+-]*\{phone\}[\w.+-]*@[\w.-]+$/,
      'Expected an address such as {phone}@sms.example.com',
    ),
  SMS_MESSAGE_TEMPLATE: z
    .string()
    .includes('{code}')
    .default(DEFAULT_SMS_TEMPLATE),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .union(
      [z.coerce.number().int().min(0), proxyListSchema],
      'Expected the number of proxies or a list of their addresses',
    )
    .default(0),
  TRIAL_DAYS: z.coerce.number().int().min(0).max(3650).default(30),
  SUPPORT_CONTACT: z.string().min(1).optional(),
  LOG_LEVEL: z
    .enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'])
    .default('info'),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing or invalid variable, without its value. */
function parseVariables<Values>(
  schema: z.ZodType<Values>,
  variables: NodeJS.ProcessEnv,
): Values {
  // A line such as `TRIAL_DAYS=` leaves the variable unset; as a number it would be 0.
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(variables).filter(([, value]) => value?.trim()),
    ),
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration.\n${lines.join('\n')}`);
  }
  return result.data;
}

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseVariables(environmentSchema, variables);
}

/** The operator's commands need no other variable. */
export function parseDataDirectory(variables: NodeJS.ProcessEnv): string {
  return parseVariables(
    environmentSchema.pick({DATA_DIRECTORY: true}),
    variables,
  ).DATA_DIRECTORY;
}

export function createAppConfig(environment: Environment): AppConfig {
  return {
    authSecret: environment.AUTH_SECRET,
    trialDays: environment.TRIAL_DAYS,
    supportContact: environment.SUPPORT_CONTACT ?? null,
    trustProxy: environment.TRUST_PROXY,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}
