export function SampleHistoryCommands() {
  return null;
}
