import { z } from 'zod';

import { uuidSchema } from '../../schemas.js';

export const identityProviderSchema = z.enum(['apple', 'google']).meta({ id: 'IdentityProvider' });

export const linkStateSchema = z.object({
  ownerId: uuidSchema,
  linkedProviders: z.array(identityProviderSchema),
  hasRecoveryCode: z.boolean(),
});

export const credentialsSchema = z
  .object({ ownerId: uuidSchema, token: z.string() })
  .meta({ id: 'Credentials' });

const secretSchema = z.string().max(8192);

export const linkRequestSchema = z
  .discriminatedUnion('provider', [
    z.object({
      provider: z.literal('apple'),
      identityToken: secretSchema,
      authorizationCode: secretSchema.nullish(),
    }),
    z.object({ provider: z.literal('google'), identityToken: secretSchema }),
    z.object({ provider: z.literal('recovery_code'), recoveryCode: secretSchema }),
  ])
  .meta({ id: 'LinkRequest' });

export const linkResponseSchema = linkStateSchema
  .extend({
    token: z.string().describe("The request's bearer token, unchanged."),
    isMerged: z
      .boolean()
      .describe("The session's previous owner was merged into `ownerId` and deleted."),
    isRecoveryCodeRevoked: z.boolean().describe('The merged owner had a recovery code.'),
  })
  .meta({ id: 'LinkResponse' });

export const recoveryCodeResponseSchema = z
  .object({ recoveryCode: z.string() })
  .meta({ id: 'RecoveryCodeResponse' });

export type IdentityProvider = z.infer<typeof identityProviderSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type LinkRequest = z.infer<typeof linkRequestSchema>;
export type LinkResponse = z.infer<typeof linkResponseSchema>;
