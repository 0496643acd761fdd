/**
 * Says what is happening, and keeps saying so while it takes long.
 * @param {string} title
 * @param {() => Promise<unknown>} work
 */
export async function withProgress(title, work) {
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  console.error(`${title}…`);
  const ticker = setInterval(() => console.error(`${title}, ${seconds()} s so far…`), 15_000);
  try {
    await work();
    console.error(`${title}: done in ${seconds()} s.`);
  } finally {
    clearInterval(ticker);
  }
}
