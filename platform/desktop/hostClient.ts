import { SlimleafError } from '@/domain/errors';
import { API_PATH, type HostApi, type HostResponse } from './hostApi';

/** Returns a function that calls one of the host's methods. The session cookie authenticates the request. */
export function bindHostMethod<Name extends keyof HostApi>(name: Name): HostApi[Name] {
  const callHost = async (...args: unknown[]): Promise<unknown> => {
    const response = await fetch(API_PATH + name, { method: 'POST', body: JSON.stringify(args) });
    const { result, error }: HostResponse = await response.json();
    if (error) throw new SlimleafError(error.code, error.message, error.details);
    return result;
  };
  return callHost as HostApi[Name];
}

export function bindHostMethods<Name extends keyof HostApi>(...names: Name[]): Pick<HostApi, Name> {
  return Object.fromEntries(names.map((name) => [name, bindHostMethod(name)])) as Pick<HostApi, Name>;
}
