import { openMattersSchema, type OpenMatters } from '@yedina/contract/deletion';
import { userSchema, type User, type UserChanges } from '@yedina/contract/user';
import { noAnswer, type Api } from './api';

export function fetchMe(api: Api): Promise<User> {
  return api.get(userSchema, '/me');
}

export function changeMe(api: Api, changes: UserChanges): Promise<User> {
  return api.send(userSchema, { method: 'patch', url: '/me', data: changes });
}

export function fetchOpenMatters(api: Api): Promise<OpenMatters> {
  return api.get(openMattersSchema, '/me/open-matters');
}

export function deleteMe(api: Api, iban: string | undefined): Promise<void> {
  return api.send(noAnswer, { method: 'delete', url: '/me', data: { iban } });
}
