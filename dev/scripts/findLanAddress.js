// Chooses the address at which a phone on the same network reaches this machine.
const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tun|utun|vboxnet|veth|virbr|vmnet|wg)/i

/** `interfacesByName` is the result of `os.networkInterfaces()`. Returns undefined when there is no such address. */
export function findLanAddress(interfacesByName) {
  return Object.entries(interfacesByName)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'))?.address
}
