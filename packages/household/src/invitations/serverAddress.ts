export type AddressFault = 'required' | 'notAnAddress' | 'needsHttps';
export type AddressReading = { serverUrl: string } | { fault: AddressFault };

const LONGEST = 2_000;
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const IPV4 = /^(\d+)\.(\d+)\.\d+\.\d+$/;
const HOME_NAME = /^[^.]+$|\.(local|localhost|lan|home|internal|home\.arpa)$/;
/** Loopback, unique local and link-local. */
const HOME_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;

/** Whether a host, as `URL` writes it, can only be reached from a private network. */
function isOnHomeNetwork(host: string): boolean {
  if (host.startsWith('[')) return HOME_IPV6.test(host);
  const octets = IPV4.exec(host);
  if (!octets) return HOME_NAME.test(host);
  const [first, second] = [Number(octets[1]), Number(octets[2])];
  return (
    first === 10 ||
    first === 127 ||
    (first === 192 && second === 168) ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 169 && second === 254) ||
    // Shared address space, which private VPNs such as Tailscale hand out.
    (first === 100 && second >= 64 && second <= 127)
  );
}

export function parseUrl(text: string): URL | null {
  try {
    return text.length > LONGEST ? null : new URL(text);
  } catch {
    return null;
  }
}

/**
 * A server's origin, from an address as people type or paste it. A missing scheme means https, or http at home.
 * Plain http is refused anywhere else, because the password would cross the internet in the clear.
 */
export function readServerAddress(typed: string): AddressReading {
  const text = typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200f]/g, '')
    .trim()
    // Phone keyboards put a space after a full stop or a colon.
    .replace(/([.:/]) +/g, '$1');
  if (!text) return { fault: 'required' };

  const hasScheme = SCHEME.test(text);
  const url = /\s/.test(text) ? null : parseUrl(hasScheme ? text : `http://${text}`);
  // A user name is an email in the wrong field, or a disguise for the real host.
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password)
    return { fault: 'notAnAddress' };
  if (!/^([\w-]+\.)*[\w-]+\.?$|^\[.+\]$/.test(url.hostname) || /^https?$/.test(url.hostname))
    return { fault: 'notAnAddress' };

  const atHome = isOnHomeNetwork(url.hostname);
  if (!hasScheme && (!atHome || url.port === '443')) return readServerAddress(`https://${text}`);
  return url.protocol === 'http:' && !atHome ? { fault: 'needsHttps' } : { serverUrl: url.origin };
}

/** An address that means "this device", and so is of no use in a link for someone else. */
export const isLoopback = (serverUrl: string) =>
  /^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(serverUrl).hostname);
