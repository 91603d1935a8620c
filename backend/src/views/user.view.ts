import type { User } from '@yedina/contract/user';
import type { Account } from '../repositories/user.repository';

export function toUser(account: Account, canChangeRole: boolean, publicUrl: string): User {
  return {
    id: account.id,
    role: account.role,
    canChangeRole,
    name: account.name,
    photoUrl: account.photoKey && `${publicUrl}/media/${account.photoKey}`,
    email: account.email,
    companyName: account.companyName,
    shopId: account.shopId,
    locale: account.locale,
    largeButtons: account.largeButtons,
    highContrast: account.highContrast,
    autoSpeak: account.autoSpeak,
    createdAt: account.createdAt.toISOString(),
  };
}
