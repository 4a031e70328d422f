// Text that must read rightly: in mixed directions, in narrow columns and at a large size.
import { writeFileSync } from 'node:fs';
import { addDays } from '../src/rules/time/property-time';
import { booking, create, gala, menuLine, requirement } from '../test/support/changes';
import { bookCongress } from '../test/support/congress';
import { bookGala } from './support/events';
import { DAY, EVENING, expect, test, TODAY } from './support/fixtures';

/** The boxes in which a browser has drawn some words of an element, one for each line that they reach. */
const boxesOf = (element, words) =>
  element.evaluate((within, sought) => {
    const texts = document.createTreeWalker(within, NodeFilter.SHOW_TEXT);
    while (texts.nextNode() && !texts.currentNode.data.includes(sought));
    const [text, range] = [texts.currentNode, new Range()];
    range.setStart(text, text.data.indexOf(sought));
    range.setEnd(text, text.data.indexOf(sought) + sought.length);
    return Array.from(range.getClientRects(), ({ x }) => ({ x }));
  }, words);

async function expectLeftToRight(element, ...pieces) {
  await expect(element).toBeVisible();
  const lefts = await Promise.all(pieces.map(async (words) => (await boxesOf(element, words))[0].x));
  expect(lefts, pieces.join(' < ')).toEqual(lefts.toSorted((a, b) => a - b));
}

test('each piece of text keeps its own direction, on screen and on paper', async ({ hotel, phoneOf }, testInfo) => {
  const dish = create('MenuItem', { name: 'סלט ירוק', kind: 'item', unitPrice: '12.50' });
  await (await hotel.as('admin')).save(dish);
  const [event, room] = booking(hotel.ballroom, EVENING, {
    clientName: 'شركة النور',
    billingNote: `الفاتورة ${'Acme Holdings International '.repeat(8)}شكرا\nPay in 30 days, بإذن الله`,
  });
  const note = 'نحتاج HDMI للعرض';
  await (await hotel.as('sales')).save(event, room, menuLine(event, dish, 120), requirement(event, { note }));
  const sales = await phoneOf('sales', { viewport: { width: 1000, height: 800 } });
  await sales.tab('Events');
  await expectLeftToRight(sales.link('Spring gala'), 'شركة', '200', 'pax');
  await sales.openEvent('Spring gala');
  await expectLeftToRight(sales.text(note), 'للعرض', 'HDMI', 'نحتاج');
  await sales.follow('Booking history');
  await sales.isOn('Booking history');
  await expectLeftToRight(sales.text('סלט ירוק'), 'ירוק', 'סלט', '120', '12.50');
  await expectLeftToRight(sales.text(note), 'Stage', 'للعرض', 'HDMI', 'نحتاج');
  await sales.back('Event');
  await sales.tap('Generate event order');
  await sales.isOn('Event order');
  await expectLeftToRight(sales.text(note), 'للعرض', 'HDMI', 'نحتاج');

  await sales.page.evaluate(() => {
    const { fillText } = CanvasRenderingContext2D.prototype;
    window.drawn = [];
    CanvasRenderingContext2D.prototype.fillText = function (line, ...place) {
      window.drawn.push(`${this.direction} ${line}`);
      fillText.call(this, line, ...place);
    };
  });
  writeFileSync(testInfo.outputPath('order.pdf'), (await sales.sharePdf()).bytes);
  const drawn = await sales.page.evaluate(() => window.drawn);
  for (const line of [/^rtl .نحتاج HDMI/, /^rtl .[A-Z].*شكرا$/, /^ltr Pay in 30 days/])
    expect(drawn).toContainEqual(expect.stringMatching(line));
});

test('a venue’s name stays whole in the Diary, and selects are readable at 200% text', async ({ hotel, phoneOf }) => {
  const names = ['Boardroom', 'Conservatory'];
  await (await hotel.as('admin')).save(...names.map((name) => create('Venue', { name, capacity: 10 })));
  const sales = await phoneOf('sales');
  for (const name of names) expect(await boxesOf(sales.group(name), name)).toHaveLength(1);
  await sales.page.addStyleTag({ content: 'html { font-size: 200% }' });
  expect(await boxesOf(sales.group('Boardroom'), 'Boardroom')).toHaveLength(1);
  await sales.startBooking({});
  const roomForText = await sales.field('Venue').evaluate((select) => {
    const { paddingTop, paddingBottom } = getComputedStyle(select);
    return select.clientHeight - parseFloat(paddingTop) - parseFloat(paddingBottom);
  });
  expect(roomForText).toBeGreaterThan(32);
});

test('at 200% text an order shows each amount whole, and Reject leads to the comment', async ({ hotel, phoneOf }) => {
  await hotel.submitted((await bookCongress(hotel, DAY)).event);
  const approver = await phoneOf('approver');
  await approver.openOrder('Cardiology congress');
  await approver.page.addStyleTag({ content: 'html { font-size: 200% }' });
  const sheet = approver.page.getByRole('article');
  await expect(sheet).toHaveAttribute('aria-busy', 'false');
  await approver.tap('Reject');
  await expect(approver.field('Comment')).toBeFocused();
  await expect(approver.field('Comment')).toBeInViewport();
  await sheet.getByRole('table', { name: 'Prices' }).scrollIntoViewIfNeeded();
  await expect(sheet.getByRole('table', { name: 'Prices' })).toBeInViewport();
  expect(await sheet.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
});

test('at 200% text, German words stay whole in rows and on the bill, and a long question can be read', async ({
  hotel,
  newPhone,
}) => {
  const api = await hotel.as('sales');
  const [past, ...parts] = gala(hotel, `${addDays(TODAY, -3)} 18:00-22:00`);
  const bill = create('FinalBill', { eventId: past.id });
  const payment = create('Payment', { eventId: past.id, amount: '13000.00', receivedDate: TODAY });
  await api.save(past, ...parts, payment, bill);
  const holds = ['Adler', 'Berg', 'Celan'].map((name) =>
    booking(hotel.ballroom, EVENING, { name, status: 'hold', followUpDate: TODAY }),
  );
  for (const hold of holds) await api.save(...hold);
  const sales = await newPhone({ locale: 'de-DE' });
  const t = await sales.speak('de');
  await sales.signIn(hotel.email('sales'));
  async function visit(path) {
    await sales.page.goto(path);
    await sales.page.addStyleTag({ content: 'html { font-size: 200% }' });
  }

  for (const [path, part, word] of [
    ['/to-do', 'app-to-do-row', 'Nachfassen'],
    [`/event/${past.id}/payments`, 'li', 'Eingegangen'],
    [`/event/${past.id}/bill/${bill.id}`, 'article', 'Endabrechnung'],
  ]) {
    await visit(path);
    expect(await boxesOf(sales.page.locator(part, { hasText: word }).first(), word), word).toHaveLength(1);
  }

  await visit(`/event/${holds[2][0].id}`);
  await sales.tap(t('events.status.change'));
  await sales.press(sales.button(t('events.status.make.definite')));
  await expect(sales.page.getByRole('alertdialog').getByText('„Adler“')).toHaveAttribute('tabindex', '0');
});

test('a lost event says so beside its follow-up, and does not pass its price off as payable', async ({
  hotel,
  phoneOf,
}) => {
  await bookGala(hotel, { status: 'hold', followUpDate: TODAY });
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.doesNotSee('had it taken place');
  await sales.changeStatus('Mark lost');
  await sales.answer('Mark lost');
  await expect(sales.page.locator('app-event-revenue app-total')).toContainText('had it taken place');
  await sales.back('Events');
  await sales.follow(/To do/);
  await expect(sales.link(/Follow up\s*Spring gala/)).toContainText('Lost · ');
});

test('a custom item’s missing name is pointed out under the name', async ({ hotel, phoneOf }) => {
  await bookGala(hotel);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit menu');
  await sales.tap('Add a custom item');
  await sales.tap('Save');
  const item = sales.group('Custom item');
  const parts = [sales.field('Item name', item), item.getByText('This is required'), sales.field('Unit price', item)];
  await expect(parts[1]).toBeVisible();
  const tops = await Promise.all(parts.map(async (part) => (await part.boundingBox()).y));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
});
