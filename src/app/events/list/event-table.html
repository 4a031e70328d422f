<table [attr.aria-label]="words.t('terms.entities.Event')">
  <thead>
    <tr>
      @for (column of columns; track column.name) {
        <th
          scope="col"
          [class]="column.name"
          [attr.aria-sort]="sorting()?.column === column.name ? sorting()?.direction : null"
        >
          <button type="button" (click)="sortBy(column.name)">{{ words.t(column.label) }}</button>
        </th>
      }
    </tr>
  </thead>
  <tbody>
    @for (row of shown(); track $index) {
      @if (row.divider) {
        <tr>
          <td class="period" [colSpan]="columns.length">
            <h2>{{ row.divider }}</h2>
          </td>
        </tr>
      }
      <tr class="event">
        <td>{{ row.date }}</td>
        <th scope="row">
          <a [routerLink]="['/event', row.event.id]">{{ row.event.name }}</a>
        </th>
        <td class="as-typed">{{ row.event.clientName }}</td>
        <td>{{ row.type }}</td>
        <td>{{ row.owner }}</td>
        <td class="pax">{{ row.pax }}</td>
        <td class="status"><app-event-stamps [event]="row.event" /></td>
        <td class="revenue">{{ row.total }}</td>
      </tr>
    }
  </tbody>
</table>
@if (rows().length - shown().length; as rest) {
  <ion-button fill="clear" [appWhenSeen]="shown().length" (seen)="showMore()" (click)="showMore()">
    {{ words.t('shell.showMore', { rest }) }}
  </ion-button>
}
