export function SessionNotices() {
  return null;
}
