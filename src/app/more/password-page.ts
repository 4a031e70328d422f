import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { changeTo } from '../../rules/records/changes';
import { INPUTS } from '../../rules/records/inputs';
import { sameValue } from '../../rules/records/records';
import { message } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { type AnyField, exactField, fieldsToSend, requiredField } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { FormPage } from '../ui/form-page';
import { FormScreen } from '../ui/form-screen';

const WRONG_PASSWORD = message('rules.server.wrongCurrentPassword');

@Component({
  selector: 'app-password-page',
  imports: [FormPage, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page [heading]="words.t('shell.password.heading')" [screen]="this">
      <app-field
        [label]="words.t('terms.field.currentPassword')"
        kind="password"
        autocomplete="current-password"
        [field]="form.currentPassword"
      />
      <app-field
        [label]="words.t('shell.password.new')"
        kind="password"
        autocomplete="new-password"
        [hint]="words.t('shell.password.hint')"
        [field]="form.password"
      />
      <app-field
        [label]="words.t('shell.password.again')"
        kind="password"
        autocomplete="new-password"
        [field]="again"
      />
      <p class="message">{{ words.t('shell.password.effect') }}</p>
    </app-form-page>
  `,
})
export class PasswordPage extends FormScreen {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  readonly back = '/more';
  protected readonly form = { currentPassword: requiredField(), password: exactField(INPUTS.User.password) };
  protected readonly again = requiredField();
  private readonly refusedPassword = signal('');

  constructor() {
    super();
    const { currentPassword } = this.form;
    currentPassword.alsoCheck = () => (currentPassword.typed() === this.refusedPassword() ? WRONG_PASSWORD : undefined);
    this.again.alsoCheck = () =>
      this.again.typed() === this.form.password.typed() ? undefined : message('shell.password.differs');
  }

  protected fields(): AnyField[] {
    return [...Object.values(this.form), this.again];
  }

  savesDirectly(): boolean {
    return true;
  }

  /** Only the server knows the current password, but its refusal belongs beside that field. */
  override async submit(): Promise<void> {
    const tried = this.form.currentPassword.typed();
    await super.submit();
    if (!sameValue(this.attempt.problem(), WRONG_PASSWORD)) return;
    this.attempt.problem.set('');
    this.refusedPassword.set(tried);
    this.showProblems();
  }

  protected async save(): Promise<void> {
    const { id } = this.hotel.me();
    const version = this.hotel.view().records.get(id)?.version ?? 1;
    await this.connection.saveDirectly(changeTo('User', { id, version }, fieldsToSend(this.form, true)));
  }

  protected override async leave(): Promise<void> {
    await super.leave();
    void this.dialogs.tell(message('shell.password.changed'));
  }
}
