/** "7 h 30", "10 h" or "40 min", the same in English and French. Its spaces do not break. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return `${hours}\u00A0h`;
  if (hours === 0) return `${minutes}\u00A0min`;
  return `${hours}\u00A0h\u00A0${String(minutes).padStart(2, '0')}`;
}
