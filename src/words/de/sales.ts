import { translation } from '../catalogue';

export const sales = translation('de', 'sales', {
  followUp: {
    heading: 'Wiedervorlage',
    add: 'Wiedervorlage',
    on: 'Wiedervorlage am {{date, day}}',
    hint: 'Wer zuständig ist, wird an diesem Tag erinnert. Sie wird nicht gedruckt.',
    tomorrow: 'Morgen',
    inAWeek: 'In einer Woche',
    afterEvent: 'Die Veranstaltung ist dann vorbei. Die Wiedervorlage steht nur bei ihr, und niemand wird erinnert.',
    done: 'Die Wiedervorlage ist erledigt und bleibt im Verlauf.',
    markDone: 'Erledigt',
    next: 'Nächste planen',
    noNext: 'Vorerst keine',
    title: 'Wiedervorlage für „{{name}}“',
  },
  lost: {
    why: 'Warum? (optional)',
    unsaid: 'Keine Angabe',
    note: 'Notiz (optional)',
    unprinted: 'Beides wird nicht gedruckt.',
    reason: 'Grund',
  },
  client: {
    suggestions: 'Bisherige Kunden',
    events_one: '{{count}} Veranstaltung',
    events_other: '{{count}} Veranstaltungen',
    none: 'Diese Veranstaltung hat keinen Kundennamen.',
    completed: 'Beendet',
    definite: 'Definitiv, anstehend',
    option: 'Vorgemerkt und Option',
    closed: 'Storniert und verloren',
  },
  handOver: {
    label_one: '{{count}} offene Veranstaltung übergeben an',
    label_other: '{{count}} offene Veranstaltungen übergeben an',
    nobody: 'Vorerst niemanden',
    hint: 'Das sind die Veranstaltungen, die nicht vorbei sind oder eine fällige Zahlung haben. Bis jemand sie übernimmt, erreichen ihre Erinnerungen niemanden.',
    loading: 'Die Veranstaltungen werden noch geladen. Danach können Sie sie hier übergeben.',
    title: '„{{name}}“ an {{owner}} übergeben',
  },
});
