@let event = held().event;
<app-page [heading]="words.t('bill.close.heading')" [back]="back" [problem]="attempt.problem()">
  <form class="column stack" novalidate (submit)="$event.preventDefault()">
    <h2 class="title" dir="auto">{{ event.name }}</h2>
    @if (hindrance(); as why) {
      <p class="message caution" role="status">{{ words.say(why) }}</p>
    }
    @if (isOff()) {
      <p class="message">{{ words.t('bill.close.onlyAdjustments') }}</p>
    } @else {
      <div>
        <div class="heading">
          <h2>{{ words.t('bill.close.served') }}</h2>
        </div>
        <app-closing-counts [draft]="draft" [mayGrow]="hasEntered()" (drawn)="countsAreDrawn.set(true)" />
      </div>
    }
    @if (preview(); as sheet) {
      <div class="heading">
        <h2>{{ words.t('bill.adjustments.heading') }}</h2>
      </div>
      @for (adjustment of draft.adjustments.drafts(); track adjustment.id) {
        <app-adjustment-fields [draft]="adjustment" (removed)="draft.adjustments.remove(adjustment)" />
      } @empty {
        <p class="muted">{{ words.t('bill.adjustments.hint') }}</p>
      }
      <ion-button mode="ios" fill="outline" (click)="addAdjustment()">{{ words.t('bill.adjustments.add') }}</ion-button>
      <div class="heading">
        <h2>{{ words.t('bill.close.preview') }}</h2>
      </div>
      <app-sheet-view [sheet]="sheet" />
    }
  </form>
  <div footer class="stack">
    <p class="due" role="status">
      <span>{{ words.t(estimated() ? 'bill.close.payableSoFar' : 'terms.field.payable') }}</span>
      <b class="amount">{{ words.money(bill().payable) }}</b>
    </p>
    <!-- Keeping focus in the field stops its problem from appearing, and moving the buttons, mid-tap. -->
    <div class="cluster">
      @if (hindrance()) {
        <ion-button mode="ios" class="grow" (mousedown)="$event.preventDefault()" (click)="submit()">
          {{ words.t('terms.button.save') }}
        </ion-button>
      } @else {
        <ion-button mode="ios" fill="outline" (mousedown)="$event.preventDefault()" (click)="submit()">
          {{ words.t('terms.button.save') }}
        </ion-button>
        <ion-button mode="ios" class="grow" (mousedown)="$event.preventDefault()" (click)="close()">
          {{ words.t('bill.close.action') }}
        </ion-button>
      }
    </div>
  </div>
</app-page>
