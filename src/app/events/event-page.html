@let current = event();
<app-page heading="Event" back="/events" [problem]="attempt.problem() | sentence">
  @if (current) {
    <div class="column">
      <div class="stack">
        <h2 class="title" dir="auto">{{ current.name }}</h2>
        <p class="cluster"><app-event-stamps [event]="current" /></p>
        @if (reversion(); as reverted) {
          <p class="message" [class]="reverted.clashGone ? 'caution' : 'danger'">
            {{ reverted.text | sentence }}
            @if (reverted.clashGone) {
              <button class="action" type="button" (click)="changeStatus(current, 'definite')">Make definite</button>
            }
          </p>
        }
        @if (needsRevision()) {
          <p class="message danger">
            The dispatched order is outdated. The departments need a new revision, approved again.
          </p>
        }
        @for (note of notes(); track $index) {
          <p class="message" role="status">{{ note | sentence }}</p>
        }
        @for (warning of warnings(); track $index) {
          <p class="message caution" role="status">{{ warning | sentence }}</p>
        }
      </div>

      <div class="heading">
        <h3>Summary</h3>
        <a class="action" [routerLink]="routed.url + '/edit'">Edit booking</a>
      </div>
      <app-facts [facts]="facts()" />

      <div class="heading"><h3>Venue blocks</h3></div>
      @for (block of file().blocks; track block.id) {
        <p class="row">
          <span class="grow">
            <strong>{{ joined(hotel.nameOf(block.venueId), block.setupStyle) | pieces }}</strong>
            <span class="muted">{{ formatLocalSpan(block) }}</span>
          </span>
          <span class="amount">{{ block.rentalPrice }}</span>
        </p>
      }

      <div class="heading">
        <h3>Menu</h3>
        <a class="action" [routerLink]="routed.url + '/menu'">Edit menu</a>
      </div>
      @for (line of file().menu; track line.id) {
        <p class="row">
          <span class="grow">
            <strong>{{ hotel.nameOf(line.menuItemId) }}</strong>
            <span class="muted">{{ line.quantity }} × {{ line.unitPrice }}</span>
          </span>
          <span class="amount">{{ lineAmount(line) | amount }}</span>
        </p>
      } @empty {
        <p class="row muted">No menu yet.</p>
      }

      <div class="heading">
        <h3>Requirements</h3>
        <a class="action" [routerLink]="routed.url + '/requirements'">Edit requirements</a>
      </div>
      @for (line of file().requirements; track line.id) {
        <p class="row">
          <span class="grow">
            <strong>{{ requirementName(line) }}</strong>
            <span class="muted">
              {{ line.quantity }} × {{ line.unitPrice }} · {{ words.DEPARTMENTS[line.department] }}
            </span>
            <span class="muted as-typed">{{ line.note }}</span>
          </span>
          <span class="amount">{{ lineAmount(line) | amount }}</span>
        </p>
      } @empty {
        <p class="row muted">No requirements yet.</p>
      }

      <div class="heading"><h3>Revenue</h3></div>
      <app-bill [bill]="bill()" [hasRates]="!!current.rates" />

      <div class="heading">
        <h3>Event order</h3>
        @if (currentOrder()) {
          <button class="action" type="button" (click)="generateOrder(current)">New revision</button>
        }
      </div>
      @for (order of orders(); track order.id) {
        <a class="row" [routerLink]="['/order', current.id, order.id]">
          <span class="grow">
            <strong>{{ order.number ?? words.NUMBER_PENDING | sentence }}</strong>
            <span class="muted">Revision {{ order.revision }}</span>
          </span>
          <span class="end"><app-order-stamps [orderId]="order.id" [state]="order.state" /></span>
        </a>
      } @empty {
        <p class="row muted">No order yet.</p>
      }

      <div class="heading"><h3>History</h3></div>
      <a class="row" [routerLink]="routed.url + '/history'"><span class="grow">Booking history</span></a>
    </div>
  } @else {
    <app-not-held noun="event" />
  }
  @if (current) {
    <div footer class="cluster">
      @if (moves().length > 0) {
        <button class="button outline" type="button" [class.grow]="closed()" (click)="changeStatus(current)">
          {{ closed() ? 'Reinstate as hold' : 'Change status' }}
        </button>
      }
      @if (currentOrder(); as order) {
        <button class="button grow" type="button" (click)="openOrder(order.id)">Open event order</button>
      } @else if (!closed()) {
        <button class="button grow" type="button" (click)="generateOrder(current)">Generate event order</button>
      }
    </div>
  }
</app-page>
