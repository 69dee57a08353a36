import { type CallableFunction, type CallableRequest, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import {
  CALLABLE_INPUT_SCHEMAS,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@/lib/backend/callables';
import { RefusalError } from './refusalError';

type Callable<Name extends CallableName> = CallableFunction<unknown, Promise<CallableOutput<Name>>>;

function parseInput<Name extends CallableName>(name: Name, data: unknown): CallableInput<Name> {
  const result = CALLABLE_INPUT_SCHEMAS[name].safeParse(data);
  if (!result.success) throw new RefusalError('invalidInput', z.prettifyError(result.error));
  return result.data as CallableInput<Name>;
}

/** Defines a callable for signed-in users. Functions bypass the rules, so `handler` must authorize `uid`. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: (input: CallableInput<Name>, uid: string, call: CallableRequest) => Promise<CallableOutput<Name>>,
): Callable<Name> {
  return onCall(async (call) => {
    if (!call.auth) throw new RefusalError('signInRequired', `${name} requires a signed-in user`);
    return handler(parseInput(name, call.data), call.auth.uid, call);
  });
}

export function defineGuestCallable<Name extends CallableName>(
  name: Name,
  handler: (input: CallableInput<Name>) => Promise<CallableOutput<Name>>,
): Callable<Name> {
  return onCall(async (call) => handler(parseInput(name, call.data)));
}
