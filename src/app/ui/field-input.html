@let problem = field().shownProblem();
@let about = problem || hint() ? id + '-about' : null;
@switch (kind()) {
  @case ('flag') {
    <label class="flag">
      <input type="checkbox" [formControl]="control()" [attr.aria-describedby]="about" />
      {{ words.say(label()) }}
    </label>
  }
  @case ('segments') {
    <span class="label" [id]="id">{{ words.say(label()) }}</span>
    <app-segments
      [attr.aria-labelledby]="id"
      [attr.aria-invalid]="!!problem"
      [attr.aria-describedby]="about"
      [choices]="choices()"
      [value]="field().typed()"
      (valueChange)="control().setValue($event)"
    />
  }
  @case ('select') {
    <label class="label" [for]="id">{{ words.say(label()) }}</label>
    <select
      class="input"
      [id]="id"
      [formControl]="control()"
      [attr.aria-invalid]="!!problem"
      [attr.aria-describedby]="about"
    >
      @for (choice of choices(); track choice.value) {
        <option [value]="choice.value">{{ words.say(choice.label) }}</option>
      }
    </select>
  }
  @case ('note') {
    <label class="label" [for]="id">{{ words.say(label()) }}</label>
    <textarea
      class="input"
      rows="2"
      dir="auto"
      [id]="id"
      [formControl]="control()"
      [attr.aria-invalid]="!!problem"
      [attr.aria-describedby]="about"
    ></textarea>
  }
  @default {
    <label class="label" [for]="id">{{ words.say(label()) }}</label>
    <input
      #box
      class="input"
      (input)="field().incomplete.set(box.validity.badInput)"
      (keyup)="field().incomplete.set(box.validity.badInput)"
      [attr.dir]="kind() === 'text' ? 'auto' : null"
      [id]="id"
      [type]="line().type"
      [formControl]="control()"
      [attr.inputmode]="line().mode"
      [attr.autocomplete]="autocomplete()"
      [attr.autocapitalize]="kind() === 'text' ? null : 'none'"
      [attr.spellcheck]="kind() === 'text' ? null : false"
      [attr.list]="suggestions().length > 0 ? id + '-list' : null"
      [attr.aria-invalid]="!!problem"
      [attr.aria-describedby]="about"
    />
    @if (suggestions().length > 0) {
      <datalist [id]="id + '-list'">
        @for (suggestion of suggestions(); track suggestion) {
          <option [value]="suggestion"></option>
        }
      </datalist>
    }
  }
}
@if (about) {
  <p class="about" [class.problem]="problem" [id]="about" aria-live="polite">{{ words.say(problem ?? hint()) }}</p>
}
