// A department that missed revisions, work that has no department, and long or right-to-left changes on paper.
import { writeFileSync } from 'node:fs';
import { acknowledgement, block, create, gala, menuLine, patch } from '../test/support/changes';
import { bookGala } from './support/events';
import { EVENING, expect, test } from './support/fixtures';

const requirementsOf = async (hotel) =>
  (await (await hotel.as('sales')).all('EventRequirement')).map(({ fields }) => fields);

test('a cook reads what she missed, opens earlier revisions, and acknowledges after a billing note', async ({
  hotel,
  phoneOf,
}) => {
  const [admin, sales, cook, technician] = await Promise.all(['admin', 'sales', 'kitchen', 'av'].map(hotel.as));
  const vegan = create('MenuItem', { name: 'Vegan plate', kind: 'item', unitPrice: '30.00', description: 'Nut free' });
  await admin.save(vegan);
  const event = await bookGala(hotel);
  await cook.save(acknowledgement(await hotel.dispatched(event)));
  const plates = menuLine(event, vegan, 40);
  await sales.save(plates);
  await hotel.dispatched(event);
  await sales.save(patch(plates, { unitPrice: '28.00' }));
  await technician.save(acknowledgement(await hotel.dispatched(event)));
  await sales.save(patch(event, { billingNote: 'PO 4471' }));

  const kitchen = await phoneOf('kitchen');
  await kitchen.openOrder('Spring gala');
  await expect(kitchen.text('Added: 40 × Vegan plate')).toBeInViewport();
  await kitchen.sees('carry on with this order');
  await kitchen.sees(/^To acknowledge$/);
  await admin.save(patch(vegan, { description: 'Contains pine nuts' }));
  await kitchen.sees('Description corrected: Contains pine nuts');
  const printed = (await kitchen.sharePdf()).pages.join('\n');
  expect(printed).toMatch(/Added: 40 × Vegan plate.*Contains pine nuts/s);
  expect(printed).not.toMatch(/\d\.\d\d|Payable|4471/);

  await kitchen.follow('Open revision 1');
  await kitchen.sees('A newer revision replaces this one.');
  await expect(kitchen.button('Acknowledge')).toBeHidden();
  await kitchen.follow('Open revision 3');
  await kitchen.tap('Acknowledge');
  await kitchen.sees('Acknowledged for Kitchen by Kim Kitchen.');
  await kitchen.sees('Fully acknowledged');
  await kitchen.doesNotSee(/^Outdated$/);
  await kitchen.back('Approvals');
});

test('a custom requirement is not saved until the form is told whose work it is', async ({ hotel, phoneOf }) => {
  await bookGala(hotel);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit requirements');
  await sales.tap('Add a custom item');
  await sales.fill({ 'Item name': 'Corkage' });
  await sales.tap('Save');
  await sales.sees('Choose who does this, or that it is only a charge.');
  await sales.fill({ Department: 'Nobody, a charge only' }, sales.group('Corkage'));
  await sales.submit({});
  await expect
    .poll(() => requirementsOf(hotel))
    .toContainEqual(expect.objectContaining({ customName: 'Corkage', department: 'none' }));
});

test('a custom requirement for several functions is asked for its department once', async ({ hotel, phoneOf }) => {
  const event = await bookGala(hotel);
  await (await hotel.as('sales')).save(block(event, hotel.salon, EVENING, { name: 'Disco' }));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit requirements');
  await sales.tap('Add a custom item');
  const panel = sales.group('For which functions?');
  await sales.fill({ 'Item name': 'Dance floor' }, panel);
  await sales.press(panel.getByRole('checkbox', { name: /Disco/ }));
  await sales.tap('Done');
  await expect(panel).toContainText('Choose who does this');
  await sales.fill({ Department: 'Setup' }, panel);
  await sales.tap('Done');
  await sales.submit({});
  await expect
    .poll(() => requirementsOf(hotel))
    .toContainEqual(expect.objectContaining({ customName: 'Dance floor', department: 'setup' }));
});

test('long notes run on from the first page, and a page that continues a function names it', async ({
  hotel,
  phoneOf,
}, testInfo) => {
  const prose = (word, count) => Array.from({ length: count }, (_, index) => `${word}${index}`).join(' ');
  const [event, room, dinner, projector] = gala(hotel, EVENING, { clientNote: prose('Contact', 315) });
  Object.assign(room.fields, { name: 'Gala', note: prose('Table', 120).replaceAll(' ', '\n') });
  const sales = await hotel.as('sales');
  await sales.save(event, room, dinner, projector);
  await hotel.submitted(event);
  const approver = await phoneOf('approver');
  await approver.openOrder('Spring gala');
  const { pages, bytes } = await approver.sharePdf();
  writeFileSync(testInfo.outputPath('order.pdf'), bytes);
  expect(pages[0]).toContain('Contact200 ');
  expect(pages.join('\n').match(/Contact\d+/g)).toHaveLength(315);
  const continuing = pages.filter((page) => /Table\d/.test(page)).slice(1);
  expect(continuing.length).toBeGreaterThan(1);
  for (const page of continuing) expect(page).toMatch(/Continued: .* · 18:00–22:00 · Gala/);
});

test('a changed Arabic note runs right to left on each line that it is wrapped to', async ({ hotel, phoneOf }) => {
  const [event, room, dinner] = gala(hotel, EVENING);
  const sales = await hotel.as('sales');
  await sales.save(event, room, dinner);
  await hotel.dispatched(event);
  const note = Array.from({ length: 30 }, (_, index) => `يرجى تقديم Brand${index}`).join(' ');
  await sales.save(patch(dinner, { note }));
  await hotel.dispatched(event);
  const kitchen = await phoneOf('kitchen');
  await kitchen.openOrder('Spring gala');
  // Such lines are pictures, so each is also laid out as text, where the place of a word can be measured.
  await kitchen.page.evaluate(() => {
    const { fillText } = CanvasRenderingContext2D.prototype;
    window.brandsByLine = [];
    CanvasRenderingContext2D.prototype.fillText = function (line, ...place) {
      const copy = Object.assign(document.createElement('pre'), { textContent: line, dir: this.direction });
      document.body.append(copy);
      const leftOf = ({ index }) => {
        const range = new Range();
        range.setStart(copy.firstChild, index);
        range.setEnd(copy.firstChild, index + 1);
        return range.getBoundingClientRect().left;
      };
      const rightToLeft = [...line.matchAll(/Brand(\d+)/g)].sort((a, b) => leftOf(b) - leftOf(a));
      window.brandsByLine.push(rightToLeft.map((match) => Number(match[1])));
      copy.remove();
      fillText.call(this, line, ...place);
    };
  });
  await kitchen.sharePdf();
  const inOrder = Array.from({ length: 30 }, (_, index) => index);
  expect(await kitchen.page.evaluate(() => window.brandsByLine.flat())).toEqual([...inOrder, ...inOrder]);
});
