import { defineCallable } from '../shared/defineCallable';
import { deleteUser } from './users';

export const deleteAccount = defineCallable('deleteAccount', (_, uid) => deleteUser(uid));
