import { afterNextRender, DestroyRef, Directive, effect, ElementRef, inject, Injector } from '@angular/core';
import { sameValue } from '../../rules/records/records';
import { message } from '../../words/message';
import { Typing } from '../data/typing';
import { afterPaint } from './after-paint';
import { Attempt } from './attempt';
import { Dialogs } from './dialogs';
import type { AnyField } from './field';

/** What every screen with input does: it leads the user to each problem, and asks before typed text is lost. */
@Directive()
export abstract class InputScreen {
  readonly attempt = new Attempt();
  protected readonly dialogs = inject(Dialogs);
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly injector = inject(Injector);
  protected saved = false;

  constructor() {
    const { screens } = inject(Typing);
    screens.add(this);
    inject(DestroyRef).onDestroy(() => screens.delete(this));
    // A refusal is about the form as it was sent. The list of fields is renewed by any sync, so only values count.
    let refused: unknown[] | undefined;
    effect(() => {
      const typed = this.attempt.problem() ? this.fields().map((field) => field.typed()) : undefined;
      if (typed && refused && !sameValue(typed, refused)) this.attempt.problem.set('');
      refused = typed;
    });
  }

  protected abstract fields(): AnyField[];

  protected changed(): boolean {
    return this.fields().some((field) => field.changed());
  }

  hasUnsavedInput(): boolean {
    return !this.saved && this.changed();
  }

  async mayLeave(): Promise<boolean> {
    if (!this.hasUnsavedInput()) return true;
    return this.dialogs.confirm({
      header: message('shell.leave.header'),
      message: message('shell.leave.message'),
      confirm: message('terms.button.discard'),
      decline: message('shell.leave.stay'),
    });
  }

  /** Says whether there were any. */
  protected showProblems(): boolean {
    if (!this.fields().some((field) => field.problem())) return false;
    for (const field of this.fields()) field.control.markAsTouched();
    this.focus('[aria-invalid="true"]');
    return true;
  }

  /** Focuses the first match once Angular, and then Ionic, have redrawn the screen. */
  protected focus(selector: string): void {
    const focusMatch = () => {
      const match = this.element.querySelector<HTMLElement>(selector);
      // Ionic's buttons do not hand the focus on to the one inside them.
      (match?.shadowRoot?.querySelector<HTMLElement>('[part="native"]') ?? match)?.focus({ preventScroll: true });
      match?.scrollIntoView({ block: 'center' });
    };
    afterNextRender(() => afterPaint(focusMatch), { injector: this.injector });
  }
}
