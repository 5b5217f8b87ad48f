import { create as createAxios } from 'axios'

import type { ApiTransport } from '@/api/api-client'
import {
  requestEmailCode,
  verifyEmailCode,
  type SessionResponse,
} from '@/features/auth/sign-in-service'

export interface SentMail {
  recipient: string
  subject: string
  body: string
}

/** Returns the newest mail that the dev server has sent to `recipient`. */
async function readLatestMail(
  { baseUrl, adapter }: ApiTransport,
  recipient: string,
): Promise<SentMail> {
  const http = createAxios({ baseURL: baseUrl, adapter })
  const mail = (await http.get<SentMail[]>('/dev/mail', { params: { recipient } })).data.at(-1)
  if (!mail) throw new Error(`No mail was sent to ${recipient}`)
  return mail
}

export async function readSignInCode(transport: ApiTransport, email: string): Promise<string> {
  const { subject } = await readLatestMail(transport, email)
  const code = /\d{6}/.exec(subject)?.[0]
  if (!code) throw new Error(`The subject "${subject}" contains no sign-in code`)
  return code
}

export async function readInvitationCode(transport: ApiTransport, email: string): Promise<string> {
  const { subject, body } = await readLatestMail(transport, email)
  const code = /^\w{4}-\w{4}$/m.exec(body)?.[0]
  if (!code) throw new Error(`The mail "${subject}" contains no invitation code`)
  return code.replace('-', '')
}

/** Runs the real email sign-in, reading the code from the dev mailbox. */
export async function signInByEmail(
  transport: ApiTransport,
  email: string,
): Promise<SessionResponse> {
  await requestEmailCode(transport, email)
  return verifyEmailCode(transport, email, await readSignInCode(transport, email))
}
