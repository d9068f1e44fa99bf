export function IncomingShareListener(): null {
  return null;
}
