<app-page [heading]="words.t('recovery.heading')" back="/more" [problem]="attempt.problem()">
  <div class="column">
    @if (list(); as list) {
      <p class="lead" role="status">{{ words.t(list.length > 0 ? 'recovery.about' : 'recovery.nothing') }}</p>
      <app-paged-list [items]="list">
        <ng-template let-item>
          <section class="item">
            <h2>{{ item.name || words.say({ key: 'terms.entity.' + item.entity }) }}</h2>
            <p class="cluster">
              <span class="muted">{{ words.say(item.kind) }}</span>
              @if (!item.isOnServer) {
                <span class="stamp caution">{{ words.t('recovery.notOnServer') }}</span>
              }
            </p>
            @for (group of item.groups; track group.fate) {
              @if (group.remark) {
                <p class="message caution">{{ words.say(group.remark) }}</p>
              }
              @for (difference of group.differences; track $index) {
                <p class="difference">
                  <span class="muted">{{ words.say(difference.label) }}</span>
                  @for (line of difference.lines; track $index) {
                    <span>{{ words.say(line) }}</span>
                  }
                </p>
              }
            }
            @if (item.problem) {
              <p class="message danger">{{ words.say(item.problem) }}</p>
            }
            <div class="cluster">
              @if (item.action) {
                <ion-button fill="outline" [disabled]="attempt.busy()" (click)="send(item)">
                  {{ words.say({ key: item.action }) }}
                </ion-button>
              }
              @if (item.isOnServer && item.entity === 'Event') {
                <ion-button fill="clear" [routerLink]="['/event', item.subjectId]">
                  {{ words.t('orders.openEvent') }}
                </ion-button>
              }
              <ion-button fill="clear" [disabled]="attempt.busy()" (click)="discard([item])">
                {{ words.t('terms.button.discard') }}
              </ion-button>
            </div>
          </section>
        </ng-template>
      </app-paged-list>
      @if (list.length > 1) {
        <ion-button class="rest" fill="outline" expand="block" [disabled]="attempt.busy()" (click)="discard(list)">
          {{ words.t('recovery.discardAll') }}
        </ion-button>
      }
    } @else {
      <p class="lead muted">{{ words.t(connection.offline() ? 'recovery.connect' : 'recovery.comparing') }}</p>
    }
    @if (mayEnd()) {
      <ion-button class="rest danger" fill="outline" expand="block" [disabled]="attempt.busy()" (click)="end()">
        {{ words.t('recovery.end') }}
      </ion-button>
    }
  </div>
  @if (hasAnyToSend()) {
    <ion-button footer expand="block" [disabled]="attempt.busy()" (click)="sendAll()">
      {{ words.t(attempt.busy() ? 'recovery.sending' : 'recovery.sendAll') }}
    </ion-button>
  }
</app-page>
