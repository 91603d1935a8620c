import { userSchema, type User, type UserChanges } from '@yedina/contract/user';
import type { Api } from './api';

export function fetchMe(api: Api): Promise<User> {
  return api.get(userSchema, '/me');
}

export function changeMe(api: Api, changes: UserChanges): Promise<User> {
  return api.send(userSchema, { method: 'patch', url: '/me', data: changes });
}
