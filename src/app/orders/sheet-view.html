<!-- Focusable, so that a sheet can be scrolled by keyboard. -->
<article tabindex="0" [attr.aria-busy]="shown().more">
  @for (stretch of shown().stretches; track $index) {
    <div class="stretch" [style.contain-intrinsic-height]="`auto ${stretch.rows * 2}rem`">
      @for (part of stretch.parts; track $index) {
        @switch (part.kind) {
          @case ('title') {
            <p class="hotel muted" dir="auto">{{ part.hotel }}</p>
            <div class="masthead">
              <h2>{{ sheet().number }}</h2>
              <b>{{ sheet().revision }}</b>
            </div>
            <h2 class="name" dir="auto">{{ part.name }}</h2>
            <p class="dates">{{ part.dates }}</p>
          }
          @case ('heading') {
            <div class="heading">
              <h2>{{ part.text }}</h2>
            </div>
          }
          @case ('text') {
            @if (part.boxTitle) {
              <div class="box" role="note" [attr.aria-label]="part.boxTitle">
                <p class="box-title">{{ part.boxTitle }}</p>
                <p class="note as-typed">{{ part.text }}</p>
              </div>
            } @else {
              <p class="text as-typed" [class.message]="part.tone" [class]="part.tone ?? ''">{{ part.text }}</p>
            }
          }
          @case ('facts') {
            <dl class="facts">
              @for (fact of part.facts; track $index) {
                <dt>{{ fact.label }}</dt>
                <dd [class.strong]="fact.strong">{{ fact.value }}</dd>
              }
            </dl>
          }
          @case ('function') {
            <ng-template #body>
              <div class="grow">
                <h3>
                  <span class="hours">{{ part.hours }}</span>
                  &ngsp;
                  <bdi>{{ part.title }}</bdi>
                </h3>
                @for (detail of part.details; track $index) {
                  <p class="as-typed detail">{{ detail }}</p>
                }
                @if (part.stamps.length > 0) {
                  <p class="marks">
                    @for (stamp of part.stamps; track $index) {
                      <span class="stamp" [class]="stamp.tone">{{ stamp.text }}</span>
                    }
                  </p>
                }
              </div>
            </ng-template>
            @if (part.link) {
              <a class="row function" [routerLink]="part.link"><ng-container [ngTemplateOutlet]="body" /></a>
            } @else {
              <div class="row function"><ng-container [ngTemplateOutlet]="body" /></div>
            }
          }
          @case ('table') {
            @let sides = sidesOf(part);
            <table
              [attr.aria-label]="part.title"
              [class.timed]="part.columns[0]?.kind === 'time'"
              [class.priced]="sides.after.length > 0"
            >
              @if (!part.untitled) {
                <caption>{{ part.title }}</caption>
              }
              @if (part.columns[0]?.label) {
                <thead>
                  <tr>
                    @for (column of part.columns; track $index) {
                      <th scope="col" [class]="'is-' + column.kind">{{ column.label }}</th>
                    }
                  </tr>
                </thead>
              }
              <tbody>
                @for (row of part.rows; track $index) {
                  <tr [class.marked]="row.mark" [class.strong]="row.strong">
                    @for (look of sides.before; track $index) {
                      <td [attr.class]="look" [textContent]="row.cells[$index]"></td>
                    }
                    <td class="is-text">
                      <bdi>{{ row.cells[sides.text] }}</bdi>
                      @if (row.mark) {
                        &ngsp;
                        <span class="stamp caution">{{ row.mark }}</span>
                      }
                      @if (row.note) {
                        <p class="note as-typed">{{ row.note }}</p>
                      }
                      @if (row.description) {
                        <p class="description as-typed">{{ row.description }}</p>
                      }
                    </td>
                    @for (look of sides.after; track $index) {
                      <td [attr.class]="look" [textContent]="row.cells[sides.text + 1 + $index]"></td>
                    }
                  </tr>
                }
              </tbody>
            </table>
          }
          @case ('bill') {
            @for (line of part.lines; track $index) {
              <p class="row charge">
                <span class="grow">{{ line.label }}</span>
                <span class="amount">{{ line.value }}</span>
              </p>
            }
            <p class="total">
              <span>{{ part.due.label }}</span>
              <span class="amount">{{ part.due.value }}</span>
            </p>
          }
        }
      }
    </div>
  }
</article>
