// The month end on at most two pages. Long lists are cut to fit, and say what they leave out.
import type { Grouping, Revenue } from '../../../rules/overview/month-end';
import { inPages } from '../../orders/client/pages';
import { RULES, TYPE } from '../../orders/client/stationery';
import { type Drawn, spaced, Typesetter } from '../../orders/client/typesetter';
import { newPdf, pdfFile } from '../../orders/pdf-file';
import { PdfText } from '../../orders/pdf-text';
import { periodName } from './period-name';
import { halved, type Report } from './report';
import { type List, ReportStrips } from './report-strips';

const MARGIN = { side: 44, top: 36, bottom: 52 };
const MOST_PAGES = 2;

/** How many lines of each kind are tried, until they fit. */
const LENGTHS = [
  { groups: 12, months: 12, rooms: 60 },
  { groups: 8, months: 12, rooms: 40 },
  { groups: 8, months: 12, rooms: 24 },
  { groups: 5, months: 12, rooms: 24 },
  { groups: 4, months: 12, rooms: 16 },
  { groups: 3, months: 12, rooms: 8 },
  { groups: 2, months: 4, rooms: 4 },
] as const;
const FOOT = { ...TYPE.small, size: 7 };

export interface Paper {
  hotel: string;
  today: string;
  title: string;
}

function head(set: Typesetter, { now, speaker }: Report, { hotel, today }: Paper): Drawn[] {
  const half = set.width / 2;
  return [
    ...set.row(set.cut({ text: hotel, style: TYPE.underLogo, to: 1.4 * half }), {
      text: speaker.date(today),
      style: TYPE.small,
      align: 'right',
    }),
    ...set.row(
      { text: periodName(now.period, speaker), style: { ...TYPE.longName, bold: true } },
      { text: speaker.t('monthEnd.title'), style: TYPE.kind, from: half, align: 'right' },
    ),
    set.rule(2, RULES.ink),
    set.rule(2, RULES.ink),
  ];
}

/** One list in two columns. */
const inHalves = (list: List): List[] =>
  halved(list).map((half, side) => ({ ...half, heading: side ? '' : list.heading }));

/** With too many rooms, it keeps the most and the least used. */
function roomStrips(set: Typesetter, strips: ReportStrips, report: Report, most: number): Drawn[] {
  const { t } = report.speaker;
  const all = report.roomLines();
  const rest = Math.max(0, all.lines.length - most);
  const halves = inHalves({ ...all, heading: t('monthEnd.rooms.heading'), lines: all.lines.toSpliced(most / 2, rest) });
  if (halves.length === 0) return [];
  return [
    ...strips.lists(...halves),
    ...(rest > 0 ? spaced(3, set.row({ text: t('monthEnd.rooms.leftOut', { rest }), style: FOOT })) : []),
  ];
}

/** Its groups are those of `measure`, as on the screen. */
export async function monthEndPdf(report: Report, measure: Revenue, paper: Paper): Promise<File> {
  const { speaker } = report;
  const { t } = speaker;
  const pdf = await newPdf(speaker);
  const set = new Typesetter(pdf, new PdfText(pdf, speaker.locale), MARGIN.side);
  const strips = new ReportStrips(set, report);
  const column = { firstTop: MARGIN.top, top: MARGIN.top, bottom: pdf.internal.pageSize.getHeight() - MARGIN.bottom };
  const opening = [
    ...head(set, report, paper),
    ...spaced(9, strips.headlines()),
    ...strips.chart(),
    ...strips.revenueTable(),
    ...strips.lists(
      { heading: t('monthEnd.lostBusiness'), ...report.groupLines('reason', 'lost') },
      { heading: t('monthEnd.measure.decided'), ...report.wonLines() },
    ),
  ];
  const breakdown = t('monthEnd.was', { period: t('monthEnd.breakdown'), figure: t(`monthEnd.measure.${measure}`) });
  const caption = set.row({ text: breakdown, style: TYPE.kind }).map((strip) => ({ ...strip, gap: 14, leads: true }));
  const isOneMonth = report.now.period.first === report.now.period.last;

  function pagesWith({ groups, months, rooms }: (typeof LENGTHS)[number]) {
    const by = (grouping: Grouping, most: number = groups): List => ({
      heading: t(`monthEnd.by.${grouping}`),
      ...report.groupLines(grouping, measure, most),
    });
    const lists = [
      ...spaced(2, strips.lists(by('owner'), by('type'))),
      ...strips.lists(
        ...(isOneMonth ? inHalves(by('client', 2 * groups)) : [by('client', months), by('month', months)]),
      ),
    ];
    return inPages([...opening, ...caption, ...lists, ...roomStrips(set, strips, report, rooms)], column);
  }

  let pages = pagesWith(LENGTHS[0]);
  for (const lengths of LENGTHS.slice(1)) if (pages.length > MOST_PAGES) pages = pagesWith(lengths);
  pages.forEach((page, index) => {
    if (index > 0) pdf.addPage();
    for (const { strip, top } of page) strip.draw(top);
    const about = `${paper.title}\n${t('monthEnd.basis', { currency: speaker.currency })}`;
    const number = t('orders.page', { page: index + 1, pages: pages.length });
    set
      .row({ text: about, style: FOOT, to: set.width - 60 }, { text: number, style: FOOT, align: 'right' })
      .forEach((line, row) => line.draw(column.bottom + 10 + row * line.height));
  });
  return pdfFile(pdf, paper.title);
}
