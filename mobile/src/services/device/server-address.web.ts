/** The web build comes from the server that it talks to. */
export function serverAddress(): string {
  return location.origin;
}
