@if (venues().length === 0 && !held) {
  <app-page heading="New booking" [back]="back">
    <div class="empty">
      <h2>Add a venue first</h2>
      @if (hotel.isAdmin()) {
        <p>A booking holds at least one room.</p>
        <a class="button" routerLink="/admin/venues/new">Add venue</a>
      } @else {
        <p>A booking holds at least one room. Ask an admin to add the hotel’s rooms.</p>
      }
    </div>
  </app-page>
} @else {
  <app-form-page [heading]="held ? 'Edit booking' : 'New booking'" [screen]="this">
    <app-field label="Event name" [field]="form.name" />
    <app-field label="Client name" [field]="form.clientName" />
    <div class="pair">
      <app-field label="Event type" kind="select" [field]="form.typeId" [choices]="types()" />
      <app-field label="Pax" kind="count" [field]="form.pax" />
    </div>
    @if (statusIsOpen) {
      <app-field label="Status" kind="segments" [field]="form.status" [choices]="statuses" />
    }
    <div class="pair">
      @if (takesOption()) {
        <app-field label="Option date" kind="date" [field]="form.optionDate" />
      }
      <app-field label="Owner" kind="select" [field]="form.ownerId" [choices]="owners()" />
    </div>

    @for (block of blocks.drafts(); track block.id) {
      @let title = $count > 1 ? 'Venue block ' + ($index + 1) : 'Venue block';
      <div class="stack" role="group" [id]="block.id" [attr.aria-label]="title">
        <div class="heading">
          <h2>{{ title }}</h2>
          @if ($count > 1) {
            <button class="action" type="button" (click)="blocks.remove(block)">Remove</button>
          }
        </div>
        <div class="pair">
          <app-field label="Venue" kind="select" [field]="block.fields.venueId" [choices]="venueChoices(block)" />
          <app-field label="Date" kind="date" [field]="block.fields.date" />
        </div>
        <div class="pair">
          <app-field label="Start" kind="time" [field]="block.fields.startTime" />
          <app-field
            label="End"
            kind="time"
            [field]="block.fields.endTime"
            [hint]="block.nextDay() ? 'Ends the next day.' : ''"
          />
        </div>
        <div class="pair">
          <app-field label="Setup style" [field]="block.fields.setupStyle" [suggestions]="setupStyles(block)" />
          <app-field
            [label]="'Rental price (' + hotel.currency() + ')'"
            kind="amount"
            [field]="block.fields.rentalPrice"
          />
        </div>
        @if (colleaguesMove(block); as move) {
          <p class="message caution" role="status">{{ move | sentence }}</p>
        }
      </div>
    }
    @if (clash()) {
      <p class="message danger" role="status">{{ clash() | sentence }}</p>
    }
    @for (warning of warnings(); track warning) {
      <p class="message caution" role="status">{{ warning | sentence }}</p>
    }
    <button class="button outline" type="button" (click)="addBlock()">Add another venue or day</button>

    <div class="heading"><h2>Notes</h2></div>
    <app-field label="Client contact note" kind="note" [field]="form.clientNote" />
    <app-field label="Billing note" kind="note" [field]="form.billingNote" />
  </app-form-page>
}
