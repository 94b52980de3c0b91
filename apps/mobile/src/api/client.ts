import { routes, type InputOf, type OperationName, type ReplyOf } from '@caesura/contract';
import { ApiError, failedWith } from './api-error';
import { currentTokens, renewed, unexpired } from './session';
import { send } from './transport';

/** Calls an operation of the contract, as the signed-in account where it takes one. */
export async function call<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
): Promise<ReplyOf<Name>> {
  const { access } = routes[name];
  const session = currentTokens();
  if (access === 'account' && !session) throw new ApiError('session_ended');
  if (access === 'anyone' || !session) return send(name, input);

  const tokens = await unexpired(session);
  try {
    return await send(name, input, tokens.accessToken);
  } catch (error) {
    if (!failedWith(error, 'unauthenticated', 'session_ended')) throw error;
    return send(name, input, (await renewed(tokens)).accessToken);
  }
}
