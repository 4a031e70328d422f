// Lays a quote or a final bill out on the hotel's letterhead.
import type { jsPDF } from 'jspdf';
import type { Speaker } from '../../../words/speaker';
import { newPdf, pdfFile } from '../pdf-file';
import { PdfText } from '../pdf-text';
import type { SheetFact } from '../sheet';
import type { ClientSheet, Letterhead } from './client-sheet';
import { type Logo, printedLogo } from './logo';
import { inPages } from './pages';
import { PartStrips } from './part-strips';
import { RULES, TYPE } from './stationery';
import { type Box, type Drawn, spaced, Typesetter, unbroken } from './typesetter';

const MARGIN = { side: 56, firstTop: 44, top: 84, bottom: 60 };
const LOGO = { width: 190, height: 60 };
const BETWEEN_SIGNERS = 36;
/** The end of the terms stays together, so that the last page has something to sign under. */
const LAST_LINES_OF_TERMS = 10;

/** What ends the strips so far goes to the page of what is added next, which would look lost there alone. */
function holdOnTo(strips: Drawn[], { loosely = false } = {}): void {
  strips.push(...strips.splice(-1).map((strip) => ({ ...strip, leads: true, loosely })));
}

class ClientPdf {
  private readonly set: Typesetter;
  private readonly parts: PartStrips;
  private readonly hotel: string;

  constructor(
    private readonly pdf: jsPDF,
    private readonly sheet: ClientSheet,
    private readonly letterhead: Letterhead,
    private readonly speaker: Speaker,
  ) {
    this.set = new Typesetter(pdf, new PdfText(pdf, speaker.locale), MARGIN.side);
    this.parts = new PartStrips(this.set, sheet.parts);
    this.hotel = sheet.parts.find((part) => part.kind === 'title')?.hotel ?? '';
  }

  draw(logo?: Logo): void {
    const strips = [...this.head(logo), ...this.body(), ...this.terms()];
    holdOnTo(strips);
    strips.push(...this.signing());
    const bottom = this.pdf.internal.pageSize.getHeight() - MARGIN.bottom;
    const pages = inPages(strips, { ...MARGIN, bottom });
    pages.forEach((page, index) => {
      if (index > 0) this.pdf.addPage();
      if (index > 0) this.drawRunningHead(page[0]?.strip.within ?? []);
      for (const { strip, top } of page) strip.draw(top);
      this.drawFoot(bottom, index + 1, pages.length);
    });
  }

  private get kind(): string {
    return this.speaker.list([this.sheet.number, this.sheet.revision], 'dots');
  }

  private head(logo?: Logo): Drawn[] {
    const { set, letterhead, speaker } = this;
    const address = speaker.list(
      letterhead.address.split('\n').map((line) => line.trim()),
      'dots',
    );
    const middle = set.width / 2;
    return [
      ...(logo ? [this.logoStrip(logo)] : []),
      ...spaced(6, set.centred(this.hotel, logo ? TYPE.underLogo : TYPE.hotel)),
      ...spaced(2, [...set.centred(address, TYPE.small), ...set.centred(letterhead.contactLine, TYPE.small)]),
      set.rule(14, { ...RULES.gilt, from: middle - 24, to: middle + 24 }),
      ...spaced(14, set.centred(this.sheet.caution, TYPE.caution)),
    ];
  }

  private logoStrip({ jpeg, naturalWidth, naturalHeight }: Logo): Drawn {
    const { pdf, set } = this;
    const scale = Math.min(LOGO.width / naturalWidth, LOGO.height / naturalHeight);
    const [width, height] = [naturalWidth * scale, naturalHeight * scale];
    const x = set.margin + (set.width - width) / 2;
    const draw = (y: number) => void pdf.addImage({ imageData: jpeg, x, y, width, height, alias: 'logo' });
    return { gap: 0, height, leads: true, draw };
  }

  private body(): Drawn[] {
    const { parts } = this.sheet;
    const charges = parts.find(({ kind }) => kind === 'bill');
    const strips: Drawn[] = [];
    let within: string[] = [];
    parts.forEach((part, index) => {
      const next = parts[index + 1];
      // Sums can open a page if more follows them, as payments or signatures always do the charges.
      if (next?.kind === 'bill') holdOnTo(strips, { loosely: next === charges || this.letterhead.terms.trim() !== '' });
      if (!next && part.kind === 'text') holdOnTo(strips);
      const above = part.kind === 'heading' ? [] : part.kind === 'function' ? within.slice(0, 1) : within;
      strips.push(...this.parts.of(part, next, this.kind).map((strip) => ({ ...strip, within: above })));
      if (part.kind === 'heading') within = [part.text];
      if (part.kind === 'function') within = [...above, part.title];
    });
    return strips;
  }

  private terms(): Drawn[] {
    const { terms } = this.letterhead;
    const heading = this.speaker.t('terms.field.terms');
    const paragraphs = terms.split('\n').filter((paragraph) => paragraph.trim() !== '');
    const lines = paragraphs.flatMap((text) =>
      spaced(4, this.set.row({ text, style: TYPE.terms, from: this.parts.indent })),
    );
    if (lines.length === 0) return [];
    lines.push(...unbroken(lines.splice(-LAST_LINES_OF_TERMS)));
    return [...this.parts.heading(heading), ...spaced(7, lines).map((line) => ({ ...line, within: [heading] }))];
  }

  private signing(): Drawn[] {
    const { set, speaker } = this;
    const { signers } = this.sheet;
    if (!signers) return [];
    const width = (set.width + BETWEEN_SIGNERS) / signers.length;
    const across = (index: number) => ({ from: index * width, to: (index + 1) * width - BETWEEN_SIGNERS });
    const each = (textOf: (signer: SheetFact) => string, style: Box['style']) =>
      set.row(...signers.map((signer, index) => ({ text: textOf(signer), style, ...across(index) })));
    return unbroken([
      ...this.parts.heading(speaker.t('papers.signing.heading')),
      ...spaced(
        7,
        each(({ label }) => label, TYPE.small),
      ),
      ...each(({ value }) => value, TYPE.body),
      set.rule(34, ...signers.map((_, index) => ({ ...RULES.ink, ...across(index) }))),
      ...spaced(
        3,
        each(() => speaker.t('papers.signing.line'), TYPE.small),
      ),
    ]);
  }

  private drawRunningHead(within: string[]): void {
    const { set, sheet, speaker } = this;
    const third = set.width / 3;
    const about = speaker.list([this.kind, sheet.subject], 'dots');
    const continued = within.length > 0 ? speaker.t('orders.continued', { within }) : '';
    set
      .row(
        set.cut({ text: this.hotel, style: TYPE.underLogo, to: third }),
        set.cut({ text: about, style: TYPE.small, from: third, align: 'right' }),
      )[0]
      ?.draw(36);
    set.rule(0, RULES.hair).draw(56);
    set.row(set.cut({ text: continued, style: TYPE.small }))[0]?.draw(62);
  }

  /** A bill that has been replaced says so on every page. */
  private drawFoot(top: number, page: number, pages: number): void {
    const { set, sheet, speaker } = this;
    const from = set.width - 90;
    const note = sheet.caution
      ? { text: sheet.caution, style: TYPE.caution }
      : { text: speaker.list([this.hotel, sheet.label], 'dots'), style: TYPE.small };
    const number = {
      text: speaker.t('orders.page', { page, pages }),
      style: TYPE.small,
      from,
      align: 'right',
    } as const;
    set.row(set.cut({ ...note, to: from }), number)[0]?.draw(top + 20);
  }
}

export async function clientPdf(sheet: ClientSheet, letterhead: Letterhead, speaker: Speaker): Promise<File> {
  const [pdf, logo] = await Promise.all([newPdf(speaker), letterhead.logo ? printedLogo(letterhead.logo) : undefined]);
  new ClientPdf(pdf, sheet, letterhead, speaker).draw(logo);
  return pdfFile(pdf, sheet.fileName);
}
