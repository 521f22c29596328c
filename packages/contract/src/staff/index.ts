import { languageSchema } from '@campus/domain/text';
import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { typedAddressSchema } from '../accounts/index.ts';
import { defineRoute, emptyReply, idSchema } from '../route.ts';

const roleSchema = z.enum(['operator', 'admin', 'clerk']);
export type Role = z.infer<typeof roleSchema>;

/** Clerks sign in to the store page, everyone else to the console. */
const page = z.enum(['console', 'store']);
const code = z.string().max(40);

export const requestStaffMail = defineRoute({
  method: 'POST',
  path: '/api/staff/sign-in/mail',
  summary:
    'Mail a sign-in link and code, if the address belongs to staff. The answer is the same if it does not',
  access: 'public',
  body: z.object({ page, email: typedAddressSchema, language: languageSchema }),
  response: emptyReply,
});

export const signInStaff = defineRoute({
  method: 'POST',
  path: '/api/staff/sign-in',
  summary: "Sign in with the mailed code, or the link's token",
  access: 'public',
  body: z.object({
    page,
    proof: z.union([z.object({ email: typedAddressSchema, code }), z.object({ token: z.string().max(200) })]),
  }),
  response: emptyReply,
});

export const signOutStaff = defineRoute({
  method: 'POST',
  path: '/api/staff/sign-out',
  summary: "End this browser's staff sign-in",
  access: 'public',
  body: z.object({ page }),
  response: emptyReply,
});

export const getStaffSelf = defineRoute({
  method: 'GET',
  path: '/api/console/me',
  summary: 'Who is signed in, and what the second factor still needs',
  access: 'staff',
  response: z.object({
    id: z.string(),
    email: z.string(),
    role: roleSchema,
    verified: z.boolean(),
    enrolment: z.object({ secret: z.string(), uri: z.string() }).optional(),
  }),
});

export const passSecondFactor = defineRoute({
  method: 'POST',
  path: '/api/console/second-factor',
  summary:
    "Give an authenticator's code or a recovery code. An account without recovery codes gets new ones, shown once",
  access: 'staff',
  body: z.object({ code }),
  response: z.object({ recoveryCodes: z.array(z.string()).optional() }),
});

const staffFields = {
  email: typedAddressSchema,
  role: roleSchema,
  storeId: idSchema.optional(),
  disabled: z.boolean(),
};
const staffAccountSchema = z.object({ ...staffFields, id: z.string(), hasSecondFactor: z.boolean() });

export const listStaff = defineRoute({
  method: 'GET',
  path: '/api/console/staff',
  summary: 'Staff accounts',
  access: 'admin',
  response: z.object({ staff: z.array(staffAccountSchema) }),
});

export const saveStaff = defineRoute({
  method: 'PUT',
  path: '/api/console/staff',
  summary: "Add or change another person's staff account, by address. It ends their sign-ins",
  access: 'admin',
  body: z.object({ ...staffFields, resetSecondFactor: z.boolean().optional() }),
  response: emptyReply,
});

export const listAudit = defineRoute({
  method: 'GET',
  path: '/api/console/audit',
  summary: 'Staff actions, newest first, 200 at a time',
  access: 'admin',
  query: z.object({ before: idSchema.optional() }),
  response: z.object({
    entries: z.array(
      z.object({
        id: z.string(),
        at: instantSchema,
        staff: z.string(),
        action: z.string(),
        subject: z.string(),
        detail: z.string(),
      }),
    ),
  }),
});
