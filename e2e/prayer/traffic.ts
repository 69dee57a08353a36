/** Returns a function that reads everything Firestore has streamed to the page. */
export async function recordFirestorePayloads(page) {
  await page.addInitScript(() => {
    const originalFetch = window.fetch;
    window.firestorePayloads = '';
    window.fetch = async (...fetchArguments) => {
      const response = await originalFetch(...fetchArguments);
      if (response.url.includes('google.firestore')) {
        const sink = new WritableStream({ write: (text) => void (window.firestorePayloads += text) });
        response.clone().body.pipeThrough(new TextDecoderStream()).pipeTo(sink).catch(console.debug);
      }
      return response;
    };
  });
  return () => page.evaluate(() => window.firestorePayloads);
}

/** Returns a function that counts the page's open Firestore listeners whose target mentions a text. */
export function recordListeners(page) {
  const targetsById = new Map();
  page.on('request', (request) => {
    if (!request.url().includes('/Listen/channel')) return;
    for (const [name, value] of new URLSearchParams(request.postData() ?? '')) {
      if (!name.endsWith('___data__')) continue;
      const { addTarget, removeTarget } = JSON.parse(value);
      if (addTarget) targetsById.set(addTarget.targetId, value);
      else targetsById.delete(removeTarget);
    }
  });
  return (text) => [...targetsById.values()].filter((target) => target.includes(text)).length;
}
