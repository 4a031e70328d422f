<app-page back="/more" [heading]="words.t('terms.button.import')" [problem]="attempt.problem()">
  <input
    #picker
    type="file"
    accept=".xlsx,.csv,.tsv,.txt,text/csv,text/comma-separated-values,application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    hidden
    (change)="pick(picker)"
  />
  @if (queued(); as run) {
    <app-progress-view class="column" [queued]="run" />
  } @else {
    <div class="column stack" [inert]="attempt.busy()">
      <app-segments [attr.aria-label]="words.t('admin.import.kind')" [choices]="kinds" [(value)]="kind" />
      @if (file(); as picked) {
        <div class="row file">
          <strong class="grow">{{ picked.name }}</strong>
          <ion-button fill="clear" (click)="picker.click()">{{ words.t('admin.import.pickAgain') }}</ion-button>
        </div>
        @if (failure(); as problem) {
          <p class="message danger" role="alert">{{ words.say(problem) }}</p>
        } @else {
          <p role="status">{{ words.t(status()) }}</p>
        }
        @if (offers(); as offered) {
          <app-file-picks [offers]="offered" [read]="asRead()?.sheets ?? []" [(picks)]="picks" />
        }
        @for (question of questions(); track question.topic) {
          <p class="message caution" [id]="'question-' + question.topic">{{ words.say(describe(question)) }}</p>
          <app-segments
            [attr.aria-labelledby]="'question-' + question.topic"
            [choices]="choices.get(question.topic) ?? []"
            [value]="answers()[question.topic]"
            (valueChange)="answer(question.topic, $event)"
          />
          <app-row-ticks [topic]="question.topic" [ticks]="ticks()" (changed)="tick($event)" />
        }
        @if (table(); as current) {
          <app-column-picker
            [table]="current"
            [recognised]="asRead()?.headings ?? []"
            (tableChange)="assigned.set($event)"
          />
        }
        @if (preview(); as shown) {
          <app-preview-view [preview]="shown" />
        }
      } @else {
        <p>{{ words.say(about()) }}</p>
        <p class="muted">{{ words.t('admin.import.needs', { columns: needed() }) }}</p>
        <div>
          <app-export-button [label]="words.t('admin.import.template')" [sheets]="template" />
        </div>
      }
    </div>
  }
  <div footer class="cluster">
    @if (queued()) {
      <ion-button class="grow" fill="outline" (click)="queued.set(undefined)">
        {{ words.t('admin.import.another') }}
      </ion-button>
    } @else if (file()) {
      <ion-button class="grow" [disabled]="!preview()?.saves?.length" (click)="confirm()">
        {{ words.t(attempt.busy() ? 'shell.saving' : 'terms.button.import') }}
      </ion-button>
    } @else {
      <ion-button class="grow" (click)="picker.click()">{{ words.t('admin.import.pick') }}</ion-button>
    }
  </div>
</app-page>
