import { DestroyRef, Directive, inject } from '@angular/core';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { NavController } from '@ionic/angular/nav-controller';
import { Typing } from '../data/typing';
import { InputScreen } from './input-screen';

/** A screen that saves once and then closes. */
@Directive()
export abstract class FormScreen extends InputScreen {
  protected readonly navigation = inject(NavController);
  private readonly lifetime = inject(DestroyRef);
  private readonly outlet = inject(IonRouterOutlet);

  /** Where Back leads when the screen was opened by its address. */
  abstract readonly back: string | undefined;

  constructor() {
    super();
    const { forms } = inject(Typing);
    forms.add(this);
    this.lifetime.onDestroy(() => forms.delete(this));
  }

  protected abstract save(): Promise<unknown>;

  /** A form's chance to ask about a save that is valid but may not be meant. */
  protected mayProceed(): Promise<boolean> {
    return Promise.resolve(true);
  }

  /** From the start of a save on, what changes in the records is this form's own doing. */
  protected isSaving(): boolean {
    return this.attempt.busy() || this.saved;
  }

  async submit(): Promise<void> {
    // A saved form can still be tapped while it slides away.
    if (this.saved || this.showProblems() || !(await this.mayProceed())) return;
    await this.attempt.run(async () => {
      await this.save();
      this.saved = true;
      // Whoever left while the server was answering stays where they went.
      if (!this.lifetime.destroyed) await this.leave();
    });
  }

  protected leave(): Promise<unknown> {
    return this.outlet.canGoBack() ? this.outlet.pop() : this.navigation.navigateBack(this.back ?? '/');
  }
}
