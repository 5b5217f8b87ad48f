import { randomInt, randomUUID } from 'node:crypto'

import type { Schemas } from '@/api/types'

import type { SentMail } from '../mailbox'
import { HttpError } from './http-error'

type User = Schemas['UserResponse']

export class MemoryAccounts {
  private readonly sentMail: SentMail[] = []
  private readonly codesByEmail = new Map<string, string>()
  private readonly usersByEmail = new Map<string, User>()
  private readonly usersByToken = new Map<string, User>()

  sendCode(address: string): void {
    const email = address.toLowerCase()
    const code = String(randomInt(1_000_000)).padStart(6, '0')
    const subject = `${code} is your Tarazu code`
    this.codesByEmail.set(email, code)
    this.sentMail.push({ recipient: email, subject, body: subject })
  }

  listMail(recipient: string): SentMail[] {
    return this.sentMail.filter((mail) => mail.recipient === recipient.toLowerCase())
  }

  verifyCode(request: Schemas['EmailVerifyRequest']): Schemas['SessionResponse'] {
    const email = request.email.toLowerCase()
    if (this.codesByEmail.get(email) !== request.code) throw new HttpError(400, 'invalid_code')
    this.codesByEmail.delete(email)
    const user = this.usersByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      displayName: email.split('@')[0]!,
    }
    this.usersByEmail.set(email, user)
    return this.createSession(user)
  }

  createSession(user: User): Schemas['SessionResponse'] {
    const token = randomUUID()
    this.usersByToken.set(token, user)
    return { token, user }
  }

  deleteSession(token: string): void {
    this.usersByToken.delete(token)
  }

  requireUser(token: string): User {
    const user = this.usersByToken.get(token)
    if (!user) throw new HttpError(401, 'unauthorized')
    return user
  }
}
