import { computed, effect, inject, Injectable, Injector, untracked } from '@angular/core';
import { type ActivatedRouteSnapshot, Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { mayBook } from '../rules/records/permissions';
import { type Role } from '../rules/records/vocabulary';
import { message } from '../words/message';
import { Hotel } from './data/hotel';
import { Typing } from './data/typing';

export type RoleTest = (role: Role) => boolean;

export const homeOf = (role: Role): string => (mayBook(role) ? '/diary' : '/approvals');

/** Whether the role passes the `may` of this route and of every open route below it. */
export const admits = (route: ActivatedRouteSnapshot, role: Role): boolean =>
  ((route.data['may'] as RoleTest | undefined)?.(role) ?? true) && route.children.every((child) => admits(child, role));

/** A role can change after the route guards have run: with the first sync, or when an admin edits this user. */
@Injectable({ providedIn: 'root' })
export class RoleWatch {
  private readonly navigation = inject(NavController);
  private readonly typing = inject(Typing);
  private readonly injector = inject(Injector);

  constructor() {
    const [hotel, router] = [inject(Hotel), inject(Router)];
    const role = computed(() => hotel.me().role);
    effect(() => {
      router.lastSuccessfulNavigation();
      if (!admits(router.routerState.snapshot.root, role())) untracked(() => void this.sendHome(role()));
    });
  }

  private async sendHome(role: Role): Promise<void> {
    const wasTyping = this.typing.inProgress();
    await this.navigation.navigateRoot(homeOf(role), { replaceUrl: true });
    if (!wasTyping) return;
    // Imported here to keep Ionic's dialogs out of the launch.
    const { Dialogs } = await import('./ui/dialogs');
    await this.injector.get(Dialogs).tell(message('shell.roleChanged.header'), message('shell.roleChanged.message'));
  }
}
