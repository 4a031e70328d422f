<div class="line top">
  <div class="venue">{{ words.t('terms.entity.Venue') }}</div>
  <div #ruler class="ruler">
    @for (tick of ticks(); track $index) {
      <span>{{ tick }}</span>
    }
  </div>
</div>
@for (line of lines(); track line.venue.id) {
  <div class="line" role="group" [attr.aria-label]="line.venue.name">
    <div [appVenueLabel]="line.venue" [isPart]="line.isPart"></div>
    @if (line.venue.active) {
      <button
        class="free"
        type="button"
        [attr.aria-label]="line.free"
        (click)="bookAtPointer(line.venue.id, $event)"
      ></button>
    }
    <div class="track" [style.--lanes]="line.lanes">
      @for (mark of line.marks; track $index) {
        <button
          type="button"
          [title]="mark.label"
          [class.to-the-end]="mark.box.from < mark.bar.from"
          [style.--lane]="mark.lane"
          [style.--left]="mark.box.from"
          [style.--right]="mark.box.to"
          [style.--from]="mark.bar.from"
          [style.--to]="mark.bar.to"
          (click)="openHolder.emit({ holderId: mark.block.holderId, venue: line.venue.id, date: date() })"
        >
          <b>{{ mark.block.through ? words.list([mark.title, mark.block.name], 'dots') : mark.title }}</b>
          <small>{{ words.list([mark.rank, mark.pax, mark.when], 'dots') }}</small>
          <span [class]="mark.look">
            <span>{{ mark.status }}</span>
          </span>
        </button>
      }
    </div>
  </div>
}
