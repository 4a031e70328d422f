import { ChangeDetectionStrategy, Component, computed, inject, linkedSignal, resource, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { sameValue } from '../../../rules/records/records';
import { Refusal } from '../../../rules/records/refusal';
import { keysOf } from '../../../rules/records/vocabulary';
import { type Kind, KINDS, neededBy, titleOf } from '../../../sheets/columns';
import { type Sheet, sheetOf } from '../../../sheets/export/sheet';
import type { Preview } from '../../../sheets/import/preview';
import { type Answer, ANSWERS, type Answers, type Topic } from '../../../sheets/read/conventions';
import type { Refused } from '../../../sheets/read/grid';
import { describeProblem, type Question, type Tick } from '../../../sheets/read/problems';
import type { Offers, Picks, Table } from '../../../sheets/read/table';
import { message } from '../../../words/message';
import { Clock } from '../../data/clock';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { newId } from '../../data/ids';
import { Language } from '../../data/language';
import { problemOf } from '../../data/problems';
import { ExportButton } from '../../export/export-button';
import { afterPaint } from '../../ui/after-paint';
import { Attempt } from '../../ui/attempt';
import { Page } from '../../ui/page';
import { Segments } from '../../ui/segments';
import { breather } from './breather';
import { ColumnPicker } from './column-picker';
import { FilePicks } from './file-picks';
import { PreviewView } from './preview-view';
import { ProgressView, type Queued } from './progress-view';
import { RowTicks } from './row-ticks';

async function tableIn(kind: Kind, file: File, picks: Picks): Promise<(Table | Refused) & Offers> {
  const { openTable, sizeProblem } = await import('../../../sheets/read/table');
  const problem = sizeProblem(file.size);
  if (problem) throw new Refusal('invalid', problem);
  return openTable(kind, new Uint8Array(await file.arrayBuffer()), file.name, picks);
}

const choicesOn = (topic: Topic) =>
  ANSWERS[topic].map((value) => ({ value, label: message(`sheets.answer.${value}`) }));

const layoutOf = ({ kind, headings }: Table) => [kind, headings.map(({ index, header }) => [index, header])];

/** What the admin agreed to, which leaves out the ids that each planning draws anew. */
const gistOf = ({ entries, problems, questions, demoted }: Preview) => [entries, problems, questions, demoted];

@Component({
  selector: 'app-import-page',
  imports: [IonButton, Page, Segments, ExportButton, ColumnPicker, FilePicks, PreviewView, ProgressView, RowTicks],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './import-page.html',
  styles: `
    .file {
      flex-wrap: wrap;
      row-gap: 0;
    }

    .file .grow {
      flex-basis: 10rem;
    }
  `,
})
export class ImportPage {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly clock = inject(Clock);

  protected readonly kinds = KINDS.map((value) => ({ value, label: message(`sheets.kind.${value}`) }));
  protected readonly kind = signal<Kind>('venues');
  protected readonly file = signal<File | undefined>(undefined);
  protected readonly about = computed(() => message(`admin.import.about.${this.kind()}`));
  protected readonly needed = computed(() => neededBy(this.kind()).map(titleOf));
  protected readonly attempt = new Attempt();
  protected readonly queued = signal<Queued | undefined>(undefined);

  protected readonly picks = linkedSignal({ source: () => [this.file(), this.kind()], computation: (): Picks => ({}) });
  private readonly opening = resource({
    params: () => this.file() && { kind: this.kind(), file: this.file() as File, picks: this.picks() },
    loader: ({ params }) => tableIn(params.kind, params.file, params.picks),
  });
  private readonly opened = computed(() => (this.opening.hasValue() ? this.opening.value() : undefined));
  protected readonly asRead = computed(() => {
    const opened = this.opened();
    return opened && !('problem' in opened) ? opened : undefined;
  });
  /** They stay on the screen while the file is read again with another pick. */
  protected readonly offers = linkedSignal<{ file?: File; offers?: Offers }, Offers | undefined>({
    source: () => ({ file: this.file(), offers: this.opened() }),
    computation: ({ file, offers }, previous) =>
      offers ?? (previous?.source.file === file ? previous?.value : undefined),
  });
  /** The last table whose columns the admin picked. They hold for its file when that is mended and chosen again. */
  protected readonly assigned = signal<Table | undefined>(undefined);
  protected readonly table = computed(() => {
    const [table, assigned] = [this.asRead(), this.assigned()];
    return table && assigned && sameValue(layoutOf(table), layoutOf(assigned))
      ? { ...table, headings: assigned.headings }
      : table;
  });
  protected readonly answers = linkedSignal({ source: this.asRead, computation: (): Answers => ({}) });

  /** Skips and clashes can be told only against every event. */
  private readonly holdsEvents = computed(() => !!this.hotel.events());
  private readonly planned = resource({
    params: () =>
      (this.holdsEvents() && this.table() && { table: this.table() as Table, answers: this.answers() }) || undefined,
    loader: ({ params, abortSignal }) => this.plan(params.table, params.answers, abortSignal),
  });
  protected readonly preview = computed(() => (this.planned.hasValue() ? this.planned.value().preview : undefined));

  /** One question on each topic. It stays once answered, so that the answer can be changed. */
  protected readonly questions = linkedSignal<{ table?: Table; asked?: Question[] }, Question[]>({
    source: () => ({ table: this.asRead(), asked: this.preview()?.questions }),
    computation: ({ table, asked = [] }, previous) =>
      [...(previous && previous.source.table === table ? previous.value : []), ...asked].filter(
        ({ topic }, at, all) => all.findIndex((question) => question.topic === topic) === at,
      ),
  });

  /** They too stay while the preview is worked out again. */
  protected readonly ticks = linkedSignal<{ table?: Table; ticks?: Tick[] }, Tick[]>({
    source: () => ({ table: this.asRead(), ticks: this.preview()?.ticks }),
    computation: ({ table, ticks }, previous) =>
      ticks ?? (previous && previous.source.table === table ? previous.value : []),
  });

  protected readonly failure = computed(() => {
    const opened = this.opened();
    if (opened && 'problem' in opened) return opened.problem;
    const error = this.opening.error() ?? this.planned.error();
    return error && problemOf(error, message('admin.import.unreadable'));
  });

  protected readonly status = computed(() => {
    const preview = this.preview();
    if (!preview) return this.holdsEvents() ? 'admin.import.reading' : 'admin.import.waiting';
    if (preview.questions.length > 0) return 'admin.import.answer';
    const columns = this.table()?.headings.map(({ column }) => column) ?? [];
    if (columns.includes(undefined) && !neededBy(this.kind()).every((field) => columns.includes(field)))
      return 'admin.import.assign';
    if (preview.problems.length > 0) return 'admin.import.mend';
    if (preview.saves.length > 0) return 'admin.import.ready';
    return preview.entries.some(({ differs }) => differs) ? 'admin.import.onlyDiffers' : 'admin.import.nothing';
  });

  protected readonly describe = describeProblem;
  protected readonly choices = new Map(keysOf(ANSWERS).map((topic) => [topic, choicesOn(topic)]));

  protected readonly template = (): Promise<[Sheet]> => {
    const held = this.hotel.venues().flatMap(({ setupStyles }) => setupStyles);
    const styles =
      held.length > 0 ? held : [this.words.t('admin.import.banquet'), this.words.t('admin.import.theatre')];
    return Promise.resolve([sheetOf(this.kind(), [], this.kind() === 'venues' ? styles : [])]);
  };

  protected pick(input: HTMLInputElement): void {
    const file = input.files?.[0];
    // Without this, picking the same file again after mending it would go unnoticed.
    input.value = '';
    if (!file) return;
    this.attempt.problem.set('');
    this.file.set(file);
  }

  protected answer(topic: Topic, answer: Answer | undefined): void {
    this.answers.update((answers) => ({ ...answers, [topic]: answer, ticks: { ...answers.ticks, [topic]: {} } }));
  }

  protected tick({ topic, key, ticked }: Tick): void {
    this.answers.update(({ ticks, ...answers }) => ({
      ...answers,
      ticks: { ...ticks, [topic]: { ...ticks?.[topic], [key]: ticked } },
    }));
  }

  /** The saves are queued all at once or not at all. From there the outbox sends them, wherever the user goes. */
  protected confirm(): Promise<void> {
    return this.attempt.run(async () => {
      const [table, shown] = [this.table(), this.planned.hasValue() ? this.planned.value() : undefined];
      if (!table || !shown) return;
      await new Promise<void>(afterPaint);
      const isCurrent = shown.events === this.hotel.events();
      const latest = isCurrent ? shown : await this.plan(table, this.answers(), new AbortController().signal);
      if (!isCurrent && !sameValue(gistOf(shown.preview), gistOf(latest.preview))) {
        this.planned.set(latest);
        throw new Refusal('outdated', message('admin.import.changed'));
      }
      const { saves } = latest.preview;
      const refusedBefore = new Set(this.hotel.view().refused.map(({ saveId }) => saveId));
      await this.connection.save(...saves);
      this.queued.set({ ids: new Set(saves.map(({ changes }) => changes[0]?.id)), refusedBefore });
      this.file.set(undefined);
    });
  }

  private async plan(table: Table, answers: Answers, wanted: AbortSignal) {
    const { previewImport } = await import('../../../sheets/import/preview');
    const { records: source, me: actor } = this.hotel.view();
    const [events, now] = [this.hotel.events(), this.clock.now().toISOString()];
    if (!events) throw new Refusal('missing', message('admin.import.waiting'));
    const filesOf = (ids: string[]) => this.hotel.readFiles(ids);
    return {
      events,
      preview: await previewImport(table, answers, {
        source,
        events,
        filesOf,
        actor,
        now,
        newId,
        pause: breather(wanted),
      }),
    };
  }
}
