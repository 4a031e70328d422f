/** Runs in the page. Chinese breaks between any two characters, and a word of 30 letters has to break somewhere. */
export function brokenWords() {
  const parts = document.querySelectorAll(
    'button, ion-button, ion-segment-button, ion-tab-button, .stamp, h1, h2, h3, h4',
  );
  return [...parts].flatMap((part) => {
    const broken = [];
    const texts = document.createTreeWalker(part, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      for (const { 0: word, index } of texts.currentNode.data.matchAll(/\p{Script=Latin}{2,}/gu)) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        if (lines.size > 1 && word.length < 30) broken.push(`broken word: ${word}`);
      }
    }
    return broken;
  });
}
