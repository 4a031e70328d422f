import { writeFileSync } from 'node:fs';
import { booking, patch } from '../test/support/changes';
import { DAY, EVENING, expect, test } from './support/fixtures';

test('the main job with sales in German, the approver in Chinese and the kitchen in Spanish', async ({
  hotel,
  newPhone,
}, testInfo) => {
  test.slow();
  async function phoneIn(login, locale, options = {}) {
    const phone = await newPhone({ locale, ...options });
    await phone.speak(locale.slice(0, 2));
    await phone.signIn(hotel.email(login));
    return phone;
  }
  async function printed(phone, language) {
    const { pages, bytes } = await phone.sharePdf();
    writeFileSync(testInfo.outputPath(`${language}.pdf`), bytes);
    return { text: pages.join('\n'), raw: bytes.toString('latin1') };
  }

  const sales = await phoneIn('sales', 'de-DE');
  await sales.page.goto(`/book?venue=${hotel.ballroom.id}&date=${DAY}&start=18:00&end=22:00&pax=200`);
  await sales.submit({ 'Name der Veranstaltung': 'Frühlingsball', 'Raummiete (EUR)': '2.000,00' }, 'Veranstaltung');
  await sales.follow('Menü bearbeiten');
  await sales.tap(/Gala dinner/);
  await sales.submit({}, 'Veranstaltung');
  await sales.sees(/12\.000,00\sEUR/);
  await sales.tap('Function Sheet erstellen');
  await sales.tap('Zur Freigabe einreichen');
  expect((await printed(sales, 'de')).text).toMatch(/Frühlingsball.*18:00–22:00.*Küche.*12\.000,00/s);

  const approver = await phoneIn('approver', 'zh-CN');
  await approver.page.goto('/approvals');
  await approver.press(approver.orderRow('Frühlingsball'));
  await approver.tap('批准');
  await approver.sees('已下发');
  expect((await printed(approver, 'zh')).raw).toContain('/Subtype /Image');

  const kitchen = await phoneIn('kitchen', 'es-ES');
  await kitchen.press(kitchen.orderRow('Frühlingsball'));
  expect((await printed(kitchen, 'es')).text).toMatch(/Frühlingsball.*Cocina.*200 Gala dinner/s);
  await kitchen.tap('Acusar recibo');
  await sales.sees('Von allen bestätigt');

  // One history, and one refusal by the server, in each reader's language.
  const api = await hotel.as('coordinator');
  const [event] = await api.all('Event');
  for (const [phone, ...words] of [
    [sales, /freigegeben und verteilt an Küche/, /Miete 2\.000,00/],
    [approver, /已批准并下发至厨房/, /场租 2,000\.00/],
  ]) {
    await phone.page.goto(`/event/${event.id}/history`);
    for (const sentence of words) await phone.sees(sentence);
  }
  for (const [phone, labels, refusal] of [
    [
      sales,
      ['Aktuelles Passwort', 'Neues Passwort', 'Neues Passwort wiederholen', 'Speichern'],
      'Ihr aktuelles Passwort ist falsch.',
    ],
    [approver, ['当前密码', '新密码', '再次输入新密码', '保存'], '当前密码不正确。'],
    [
      kitchen,
      ['Contraseña actual', 'Nueva contraseña', 'Repita la nueva contraseña', 'Guardar'],
      'Su contraseña actual es incorrecta.',
    ],
  ]) {
    await phone.page.goto('/password');
    await phone.fill(Object.fromEntries(labels.slice(0, 3).map((label) => [label, 'not the one'])));
    await phone.tap(labels[3]);
    await phone.sees(refusal);
  }
});

test('a language is fetched only when chosen, works offline, and rewords work that was not saved', async ({
  hotel,
  newPhone,
}) => {
  const [event, room] = booking(hotel.ballroom, EVENING, { status: 'hold' });
  const api = await hotel.as('coordinator');
  await api.save(event, room);
  const phone = await newPhone({ serviceWorkers: 'allow', locale: 'en-US' });
  const scripts = [];
  phone.page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));
  await phone.signIn(hotel.email('sales'));
  await phone.install();
  phone.page.removeAllListeners('response');
  expect((await Promise.all(scripts)).join()).not.toContain('Raum bereits gebucht');

  await phone.openEvent('Spring gala');
  await phone.sees('6:00 PM–10:00 PM');
  await phone.goOffline();
  await phone.changeStatus('Make definite');
  await api.save(patch(event, { status: 'cancelled' }));
  await phone.back('Events');
  await phone.tab('More');
  await phone.fill({ Language: 'Español' });
  await phone.isOn('Más');
  await phone.page.reload();
  await phone.isOn('Más');
  await phone.goOnline();
  await phone.follow('Ver motivo');
  await phone.sees('«Spring gala» ha pasado entretanto a «Cancelado»');
  await phone.sees('Estado: Confirmado');
});
