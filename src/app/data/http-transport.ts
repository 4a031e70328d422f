import {
  HttpClient,
  HttpContext,
  HttpContextToken,
  type HttpErrorResponse,
  provideHttpClient,
  withFetch,
  withInterceptorsFromDi,
  withNoXsrfProtection,
} from '@angular/common/http';
import { importProvidersFrom, inject, InjectionToken } from '@angular/core';
import { JwtModule } from '@auth0/angular-jwt';
import { catchError, firstValueFrom, of, timeout } from 'rxjs';
import type { Transport } from './api';

const ACCESS_TOKEN = new HttpContextToken<string | null>(() => null);

// A request that hangs on a dead connection would otherwise hold up the outbox. A page of records gets longer.
const TIMEOUT_MS = { POST: 20_000, GET: 60_000 };

export const provideHttpTransport = () => [
  // The API takes no cookie, and reading the page's would wait for the browser's own process.
  provideHttpClient(withFetch(), withInterceptorsFromDi(), withNoXsrfProtection()),
  importProvidersFrom(
    // A token travels with the request that was made for its own server, so no list of domains is needed to guard it.
    JwtModule.forRoot({
      config: { tokenGetter: (request) => request?.context.get(ACCESS_TOKEN) ?? null, allowedDomains: [/./] },
    }),
  ),
];

export const TRANSPORT = new InjectionToken<Transport>('Transport', {
  factory: () => {
    const http = inject(HttpClient);
    return async ({ method, url, token, headers, body, parse }) => {
      const reply = await firstValueFrom(
        http
          .request<unknown>(method, url, {
            body,
            // Only the overload for JSON leaves the body's type open.
            responseType: (parse ? 'arraybuffer' : 'json') as 'json',
            observe: 'response',
            context: new HttpContext().set(ACCESS_TOKEN, token ?? null),
            // Without this, the service worker turns a failed call into a 504.
            headers: { ...headers, 'ngsw-bypass': 'true' },
          })
          .pipe(
            catchError(({ status, error }: HttpErrorResponse) => of({ status, body: error as unknown })),
            timeout(TIMEOUT_MS[method]),
          ),
      );
      return parse ? Object.assign(reply, { body: await parse(reply.body as ArrayBuffer) }) : reply;
    };
  },
});
