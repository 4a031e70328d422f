@let problem = field().shownProblem();
@let about = describedBy();
<div class="box">
  @switch (widget()) {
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
    @case ('picker') {
      <label class="label" [for]="id">{{ words.say(label()) }}</label>
      <input
        #picker
        class="input"
        [id]="id"
        [type]="kind()"
        (input)="field().incomplete.set(picker.validity.badInput)"
        (keyup)="field().incomplete.set(picker.validity.badInput)"
        [formControl]="control()"
        [attr.aria-invalid]="!!problem"
        [attr.aria-describedby]="about"
      />
    }
    @case ('note') {
      <label #outer class="label" for="" [id]="id">{{ words.say(label()) }}</label>
      <ion-textarea
        class="input"
        autocapitalize="sentences"
        [rows]="2"
        [autoGrow]="true"
        [spellcheck]="true"
        [formControl]="control()"
        [appNativeInput]="attributes()"
        [outerLabel]="outer"
      />
    }
    @default {
      @let prose = kind() === 'text';
      <label #outer class="label" for="" [id]="id">{{ words.say(label()) }}</label>
      <!-- Ionic passes on only a changed value, but typing the same number again is an entry too. -->
      <ion-input
        class="input"
        mode="ios"
        [type]="kind() === 'password' ? 'password' : 'text'"
        [inputmode]="keypad()"
        [autocomplete]="autocomplete()"
        [autocapitalize]="prose ? 'sentences' : 'none'"
        [autocorrect]="prose"
        [spellcheck]="prose"
        [clearOnEdit]="false"
        [formControl]="control()"
        [appNativeInput]="attributes()"
        [outerLabel]="outer"
        (ionInput)="control().setValue($event.detail.value)"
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
  @if (hint() && !problem) {
    <p class="about" [id]="about" aria-live="polite">{{ words.say(hint()) }}</p>
  }
</div>
@if (problem) {
  <p class="about problem" aria-live="polite" [id]="about" [attr.data-label]="words.say(label())">
    {{ words.say(problem) }}
  </p>
}
