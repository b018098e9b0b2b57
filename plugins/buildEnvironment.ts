import { z } from 'zod';

const GOOGLE_CLIENT_ID_SUFFIX = '.apps.googleusercontent.com';

const googleClientIdSchema = z.string().endsWith(GOOGLE_CLIENT_ID_SUFFIX).optional();

const developmentSchema = z.object({
  APP_IDENTIFIER: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'expected a name such as com.example.vitrine')
    .default('com.example.vitrine'),
  APP_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  APPLE_TEAM_ID: z.string().length(10).optional(),
  EXPO_PUBLIC_API_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .optional(),
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: googleClientIdSchema,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
});

const releaseSchema = developmentSchema.extend({
  EXPO_PUBLIC_API_URL: z.url({
    protocol: /^https$/,
    error: 'expected an https:// URL in a release build',
  }),
});

type BuildEnvironment = z.infer<typeof developmentSchema>;

/** Expo sets `NODE_ENV` to `production` when it bundles a release, which inlines the API address. */
export function parseBuildEnvironment(
  variables: Record<string, string | undefined>,
): BuildEnvironment {
  const schema = variables.NODE_ENV === 'production' ? releaseSchema : developmentSchema;
  const nonEmptyVariables = Object.entries(variables).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (result.success) return result.data;

  const messages = result.error.issues.map(
    ({ path, message }) => `Invalid ${path.join()}: ${message}`,
  );
  throw new Error(messages.join('\n'));
}
