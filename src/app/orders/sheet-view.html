@let order = sheet();
<!-- Focusable, so that an order can be scrolled by keyboard. -->
<article tabindex="0">
  <p class="hotel muted" dir="auto">{{ order.propertyName }}</p>
  <div class="masthead">
    <h2>{{ order.number }}</h2>
    <b>{{ order.revision }}</b>
  </div>
  <h3 class="name" dir="auto">{{ order.eventName }}</h3>
  <p class="date">{{ order.date }}</p>
  <app-facts [facts]="order.facts" />

  @for (table of order.tables; track table.title) {
    <div class="heading">
      <h3>{{ table.title }}</h3>
    </div>
    <table [attr.aria-label]="table.title">
      <thead>
        <tr>
          @for (column of table.columns; track column.label) {
            <th scope="col" [class.figures]="column.figures" [style.width.%]="column.share * 100">
              {{ column.label }}
            </th>
          }
        </tr>
      </thead>
      @for (row of table.rows; track $index) {
        <tbody>
          <tr>
            @for (cell of row.cells; track $index) {
              <td [class.figures]="table.columns[$index]?.figures">{{ cell }}</td>
            }
          </tr>
          @if (row.note) {
            <tr>
              <td></td>
              <td class="note" colspan="3">{{ row.note }}</td>
            </tr>
          }
        </tbody>
      }
    </table>
  }

  <div class="heading"><h3>Charges</h3></div>
  @for (charge of order.charges; track charge.label) {
    <p class="row">
      <span class="grow">{{ charge.label }}</span>
      <span class="amount">{{ charge.value }}</span>
    </p>
  }
  <p class="total">
    <span>{{ order.total.label }}</span>
    <span class="amount">{{ order.total.value }}</span>
  </p>

  @if (order.billingNote) {
    <div class="heading"><h3>Billing note</h3></div>
    <p class="row">
      <span class="grow as-typed">{{ order.billingNote }}</span>
    </p>
  }

  <div class="heading"><h3>Sign-off</h3></div>
  <app-facts [facts]="order.signatures" />
</article>
