export function watchNetwork(onChange: () => void) {
  for (const event of ['online', 'offline']) addEventListener(event, () => onChange());
}
