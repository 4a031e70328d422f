// Writes the fonts of the PDFs, and their licences, to public/fonts. Its sources are 20 MB and seldom needed, so first:
// npm install --no-save subset-font@2.10.0 @expo-google-fonts/noto-sans@0.4.2 @expo-google-fonts/source-serif-4@0.4.2
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const FONTS = {
  sans: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  'sans-bold': 'noto-sans/700Bold/NotoSans_700Bold.ttf',
  serif: 'source-serif-4/400Regular/SourceSerif4_400Regular.ttf',
  'serif-bold': 'source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf',
};
/** Latin, Greek and Cyrillic as living languages write them, with punctuation, currency signs and arithmetic. */
const KEPT = /[\x20-\x7e\xa1-\u052f\u1e00-\u22ff\u2c60-\u2c7f\ua780-\ua7cf\ufb00-\ufb06]/;
/** The serif draws each with another's glyph, which a PDF reads back as one of the two. The sans sets these instead. */
const TWINS = /[\xad\xb5\u02bb\u02bc\u2010\u202f\u2126\u2206\u2215]/;

const source = (path) => readFileSync(new URL(import.meta.resolve(`@expo-google-fonts/${path}`)));
// jsPDF reads no character beyond the first plane.
const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code)).filter((c) => KEPT.test(c));

for (const [name, path] of Object.entries(FONTS)) {
  const own = characters.filter((character) => !(name.startsWith('serif') && TWINS.test(character)));
  // jsPDF neither kerns nor joins letters, so the tables for that go.
  const options = { targetFormat: 'truetype', noHinting: true, dropTables: ['GSUB', 'GPOS', 'GDEF', 'STAT', 'BASE'] };
  writeFileSync(`public/fonts/${name}.ttf`, await subsetFont(source(path), own.join(''), options));
}
const licences = ['noto-sans', 'source-serif-4'].map((family) => source(`${family}/LICENSE_FONT`));
writeFileSync('public/fonts/LICENSE.txt', licences.join('\n\n'));
