// Sign-outs that the server has not heard of. Until it has, the sign-in lives on there, and so do its pushes.
import { logOut, type SignIn, type Transport } from './api';

const SIGN_OUTS_KEY = 'banquet.signOuts';

const serversByToken = () => JSON.parse(localStorage.getItem(SIGN_OUTS_KEY) ?? '{}') as Record<string, string>;

function write(refreshToken: string, server: string | undefined): void {
  localStorage.setItem(SIGN_OUTS_KEY, JSON.stringify({ ...serversByToken(), [refreshToken]: server }));
}

export function noteSignOut({ refreshToken, server }: SignIn): void {
  write(refreshToken, server);
}

/** Rejects if any is still untold. */
export async function tellOfSignOuts(transport: Transport): Promise<void> {
  await Promise.all(
    Object.entries(serversByToken()).map(async ([refreshToken, server]) => {
      await logOut(transport, { server, refreshToken });
      write(refreshToken, undefined);
    }),
  );
}
